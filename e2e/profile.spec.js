import { sampleProfile } from '../domain/testing/samples.js';
import { button, checkScreen, expect, openApp, tab, test, text } from './support/app.js';

const next = (page) => button(page, 'Next').click();
const choose = (page, role, name) => page.getByRole(role, { name, exact: true }).click();
const slider = (page, name) => page.getByRole('slider', { name, exact: true });
const budget = (page) => page.getByRole('textbox', { name: /Yearly budget/ });

test('check 1: a newcomer gets three unlocked matches with seven reasons each', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Start').click();
  await slider(page, 'Walking').press('ArrowLeft');
  await button(page, 'Less: Walking').click();
  await checkScreen(page, 'profile-1');
  await next(page);
  await slider(page, 'Hours out').fill('5');
  await checkScreen(page, 'profile-2');
  await next(page);
  await choose(page, 'radio', 'Apartment');
  await checkScreen(page, 'profile-3');
  await next(page);
  await choose(page, 'checkbox', 'Cats');
  await checkScreen(page, 'profile-4');
  await next(page);
  await budget(page).fill(' $1.500 ');
  await checkScreen(page, 'profile-5');
  await next(page);
  await choose(page, 'radio', 'First dog');
  await checkScreen(page, 'profile-6');
  await button(page, 'Save').click();

  await expect(page).toHaveURL('/matches');
  await expect(text(page, '50 min walking · out 5 h · Apartment · $1,500 a year')).toBeVisible();
  const rows = page.getByRole('article');
  await expect(rows).toHaveCount(3);
  for (const row of await rows.all()) await expect(row.getByRole('listitem')).toHaveCount(7);
  await checkScreen(page, 'matches-free');
  await text(page, '39 more breeds ranked for you').scrollIntoViewIfNeeded();
  await checkScreen(page, 'matches-locked');

  // The finished wizard has left the browser's history.
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('a missing or bad answer gets its message, and Back and a relaunch keep the rest', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Start').click();
  await slider(page, 'Walking').fill('95');
  await next(page);
  await next(page);
  await next(page);
  await expect(page.getByRole('alert')).toHaveText('Choose your type of home.');
  await choose(page, 'radio', 'House with a yard');
  await next(page);
  await next(page);
  await budget(page).fill('1,23.00');
  await next(page);
  await expect(page.getByRole('alert')).toContainText('commas and points');
  await checkScreen(page, 'profile-error');

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Who else lives with you?' })).toBeVisible();
  await next(page);
  await page.reload();
  await expect(budget(page)).toHaveValue('1,23.00');
  for (let step = 5; step > 1; step--) await button(page, 'Back').click();
  await expect(slider(page, 'Walking')).toHaveValue('95');
});

test('saving from a link to the last step leads to the first unanswered one', async ({ page }) => {
  await openApp(page, '/profile/6');
  await choose(page, 'radio', 'Experienced');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Choose your type of home.');
});

test('the profile is edited from Settings, or left as it was', async ({ page }) => {
  await openApp(page, '/settings', { profile: sampleProfile() });
  await button(page, 'Edit profile').click();
  await slider(page, 'Walking').fill('10');
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await button(page, 'Edit profile').click();
  await expect(slider(page, 'Walking')).toHaveValue('60');
  await slider(page, 'Walking').fill('120');
  await button(page, 'Save').click();
  await expect(tab(page, 'Matches')).toHaveAttribute('aria-selected', 'true');
  await expect(text(page, /^120 min walking/)).toBeVisible();
});

test('someone sent from a Horizon returns to it, and the circles jump between steps', async ({
  page,
}) => {
  await openApp(page, '/breeds/pug/horizon');
  await button(page, 'Describe my week').click();
  await button(page, 'Step 3 of 6: Home').click();
  await choose(page, 'radio', 'Apartment');
  await button(page, 'Step 5 of 6: Budget').click();
  await button(page, '$2,000').click();
  await next(page);
  await choose(page, 'radio', 'First dog');
  await button(page, 'Save').click();
  await expect(page.getByRole('status')).toContainText('Fits years 0–2');
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('the budget is in euros, and breed costs are called approximate', async ({ page }) => {
    await openApp(page, '/profile/5');
    await expect(page.getByRole('textbox', { name: 'Yearly budget (EUR)' })).toBeVisible();
    await expect(text(page, /approximate/)).toBeVisible();
  });
});
