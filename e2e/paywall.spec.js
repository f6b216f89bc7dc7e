import { sampleProfile } from '../domain/testing/samples.js';
import { button, checkScreen, expect, openApp, tab, test, text } from './support/app.js';

const locked = (page) => button(page, 'No. 4, locked');

test('a trial unlocks the ranking, expires, and is offered once', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-06T12:00Z') });
  await openApp(page, '/matches', { profile: sampleProfile() });
  await locked(page).click();
  await expect(text(page, 'Test purchase: nothing is charged')).toBeVisible();
  await checkScreen(page, 'paywall');
  await button(page, 'Start free trial: Yearly').click();
  await expect(page).toHaveURL('/matches');
  await expect(locked(page)).toHaveCount(0);

  await page.clock.fastForward(8 * 24 * 3600 * 1000);
  await expect(page.getByRole('article')).toHaveCount(3);
  await tab(page, 'Settings').click();
  await expect(text(page, /Your trial ended on 13 Jan 2027/)).toBeVisible();
  await button(page, 'See plans').click();
  await button(page, 'Subscribe: Monthly').click();
  await expect(text(page, 'Active until 14 Feb 2027.')).toBeVisible();
  await button(page, 'Restore purchases').click();
  await expect(text(page, 'Your subscription is restored')).toBeVisible();
});

for (const [option, message] of [
  ['The store refuses', /The store refused/],
  ['The buyer cancels', /Purchase cancelled/],
]) {
  test(`${option}: the tier stays free, with a message`, async ({ page }) => {
    await openApp(page, '/upgrade', { profile: sampleProfile() });
    await button(page, 'Test store options').click();
    await page.getByRole('checkbox', { name: option }).click();
    await button(page, 'Start free trial: Monthly').click();
    await expect(page.getByRole('alert')).toContainText(message);
    await button(page, 'Back').click();
    await expect(locked(page)).toBeVisible();
  });
}
