import { button, checkScreen, expect, openApp, tab, test, text } from './support/app.js';

test('an owner reaches My Dogs without a profile', async ({ page }) => {
  await openApp(page);
  await expect(text(page, /not veterinary advice/)).toBeVisible();
  await checkScreen(page, 'welcome');
  await button(page, 'I already have a dog').click();
  await expect(tab(page, 'My Dogs')).toHaveAttribute('aria-selected', 'true');
  await expect(page).toHaveURL('/dogs');
});

test('links, the tabs and Back work in the browser', async ({ page }) => {
  await openApp(page, '/library');
  await tab(page, 'Settings').click();
  await expect(page).toHaveURL('/settings');
  await page.goBack();
  await expect(tab(page, 'Library')).toHaveAttribute('aria-selected', 'true');
  await openApp(page, '/no/such/page');
  await checkScreen(page, 'missing');
  await button(page, 'Go to the start').click();
  await expect(page).toHaveURL('/matches');
});
