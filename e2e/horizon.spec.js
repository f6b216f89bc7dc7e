import {
  sampleDog,
  sampleExpense,
  sampleLifeChange,
  sampleProfile,
} from '../domain/testing/samples.js';
import { button, checkScreen, expect, openApp, test, text } from './support/app.js';

const profile = sampleProfile({ budgetYear: 1500 });
const banner = (page) => page.getByRole('status');
const budget = (page) => page.getByRole('textbox', { name: 'Budget (USD a year)' });
const yearRows = (page) => page.getByRole('rowheader');

test('check 3: a free user sees years 0–2 and an upgrade prompt', async ({ page }) => {
  const lifeChanges = [sampleLifeChange({ year: 5, budgetDelta: -900 })];
  await openApp(page, '/breeds/cavapoo/horizon', { profile, lifeChanges });
  await expect(banner(page)).toContainText('Fits years 0–2');
  await checkScreen(page, 'horizon-free');
  await button(page, 'Show table: Years 0–2').click();
  await expect(yearRows(page)).toHaveText(['0', '1', '2']);
  expect(await page.content()).not.toMatch(/Stops fitting|from year 5|offer \$600/);
  await page.getByRole('button', { name: /^Upgrade/ }).click();
  await expect(page).toHaveURL('/upgrade');
});

test('check 4: a baby in year 3 with 600 less breaks the top match on cost', async ({ page }) => {
  await openApp(page, '/matches', { profile, paid: true });
  await page.getByRole('button', { name: /No\. 1,/ }).click();
  await button(page, 'Horizon').click();
  await expect(banner(page)).toContainText('Fits all 12 years');
  await button(page, 'Add a life change').click();
  await page.getByRole('radio', { name: 'Baby' }).click();
  await page.getByLabel('From year').selectOption('3');
  await budget(page).fill('−600');
  await checkScreen(page, 'life-change-form');
  await button(page, 'Save').click();
  await expect(banner(page)).toContainText('Stops fitting in year 3: cost');
  await banner(page).scrollIntoViewIfNeeded();
  await checkScreen(page, 'horizon-break');

  await button(page, 'Try this fix').click();
  await expect(banner(page)).toContainText('With this fix: Fits all 12 years');
  await checkScreen(page, 'horizon-preview');
  await page.reload();
  await expect(banner(page)).toContainText('Stops fitting in year 3: cost');
});

test('a life change takes a suggestion, refuses bad input, and is edited and deleted', async ({
  page,
}) => {
  await openApp(page, '/breeds/great-dane/horizon', {
    profile: sampleProfile({ walkMin: 90, budgetYear: 3000 }),
    paid: true,
  });
  await button(page, 'Add a life change').click();
  await page.getByRole('radio', { name: 'Move' }).click();
  await button(page, 'Use this suggestion').click();
  await expect(budget(page)).toHaveValue('300');
  await budget(page).fill('lots');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('in digits');
  await expect(page.getByLabel('New home')).toHaveValue('apartment');
  await checkScreen(page, 'life-change-error');
  await button(page, 'Cancel').click();
  await checkScreen(page, 'discard');
  await button(page, 'Keep editing').click();
  await budget(page).fill('1.200');
  await button(page, 'Save').dblclick();

  await expect(banner(page)).toContainText('Stops fitting in year 1: cost');
  await expect(banner(page)).toContainText('Space falls to 10 in year 1');
  await expect(page.getByRole('button', { name: /scores \d+/ })).toHaveCount(3);
  await checkScreen(page, 'horizon-lower');

  await page.getByRole('button', { name: /Move · year 1.*\$1,200 less/ }).click();
  await page.getByLabel('From year').selectOption('4');
  await button(page, 'Save').click();
  await expect(banner(page)).toContainText('Stops fitting in year 4');
  await page.getByRole('button', { name: /Move · year 4/ }).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').click();
  await expect(banner(page)).toContainText('Fits all 12 years');
});

test('tapping a year shows its figures', async ({ page }) => {
  await openApp(page, '/breeds/boxer/horizon', { profile, paid: true });
  await expect(banner(page)).toContainText('Already short today: walking and cost');
  const { x, y, width } = await page.getByRole('img', { name: /^Walking/ }).boundingBox();
  await page.mouse.click(x + width - 5, y + 20);
  await expect(text(page, /^Year 12$/)).toBeVisible();
  await expect(text(page, 'needs 68 min, you offer 60 min')).toBeVisible();
  await button(page, 'Previous year').click();
  await expect(text(page, /^Year 11$/)).toBeVisible();
  await button(page, 'Show table: Years 0–12').click();
  await expect(yearRows(page)).toHaveCount(13);
  await checkScreen(page, 'horizon-table');
});

test('check 8: three months at 100 start a subscriber’s cost line at 1200', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-06T12:00Z') });
  const expenses = ['2026-11-03', '2026-12-03', '2027-01-03'].map((date) =>
    sampleExpense({ date, amount: 100 }),
  );
  await openApp(page, '/breeds/boxer/horizon', {
    profile,
    dogs: [sampleDog()],
    expenses,
    paid: true,
  });
  await expect(text(page, 'needs $1,200, you offer $1,500')).toBeVisible();
  await expect(text(page, /spending on Biscuit.*November 2026 to January 2027/)).toBeVisible();
  await page.getByRole('radio', { name: 'Breed figure' }).click();
  await expect(text(page, /needs \$1,900, you offer/)).toBeVisible();
  await checkScreen(page, 'horizon-cost-figure');
});

test('below three months the breed’s figure is used, and a note says so', async ({ page }) => {
  const data = { profile, dogs: [sampleDog()], expenses: [sampleExpense()], paid: true };
  await openApp(page, '/breeds/beagle/horizon', data);
  await expect(text(page, /typical figure.*3 different months/)).toBeVisible();
});
