import { sampleDog, sampleExpense, sampleProfile } from '../domain/testing/samples.js';
import { button, checkScreen, expect, openApp, test, text } from './support/app.js';

const amount = (page) => page.getByLabel('Amount (USD)');
const totals = (page) => page.getByRole('listitem');

async function openExpenses(page, data) {
  await page.clock.install({ time: '2027-01-06T12:00Z' });
  await openApp(page, '/dogs/biscuit/expenses', { dogs: [sampleDog()], ...data });
}

async function addExpense(page, typed, category) {
  await button(page, 'Add expense').click();
  await amount(page).fill(typed);
  await page.getByRole('radio', { name: category }).click();
  await button(page, 'Save').click();
}

test('amounts are read as people type them, and totalled by category', async ({ page }) => {
  await openExpenses(page);
  await expect(text(page, /Add what you spend on Biscuit/)).toBeVisible();
  await checkScreen(page, 'expenses-empty');
  for (const typed of ['12,50', '12.50', ' $12.50 ', '12,5 €'])
    await addExpense(page, typed, 'Food');
  for (const typed of ['1,500', '1.500', '1 500']) await addExpense(page, typed, 'Vet');
  for (const typed of ['1,500.50', '1.500,50']) await addExpense(page, typed, 'Boarding');
  await expect(totals(page)).toHaveText(['Vet$4,500', 'Boarding$3,001', 'Food$50']);
  await page.reload();
  await expect(text(page, '$7,551')).toBeVisible();
});

test('a wrong amount is named, and the form keeps its values', async ({ page }) => {
  await openExpenses(page);
  await button(page, 'Add expense').click();
  await page.getByLabel('Note').fill('Kibble');
  const causes = {
    '1,23.00': /commas and points/,
    abc: /in digits/,
    0: /above 0/,
    '': /Enter an amount\./,
    '-5': /above 0/,
  };
  for (const [typed, cause] of Object.entries(causes)) {
    await amount(page).fill(typed);
    await button(page, 'Save').click();
    await expect(text(page, cause)).toBeVisible();
    await expect(amount(page)).toHaveValue(typed);
  }
  await expect(page.getByLabel('Note')).toHaveValue('Kibble');
  await checkScreen(page, 'expenses-form-errors');
});

test('an expense moved to last year, or deleted, leaves the totals', async ({ page }) => {
  await openExpenses(page, {
    expenses: [sampleExpense(), sampleExpense({ category: 'gear', amount: 9.9 })],
  });
  await page.getByRole('button', { name: /^Gear/ }).click();
  await expect(amount(page)).toHaveValue('9.90');
  await page.getByLabel('Date').fill('2026-12-31');
  await button(page, 'Save').click();
  await expect(totals(page)).toHaveText(['Food$40']);

  await page.getByRole('button', { name: /^Food/ }).click();
  await button(page, 'Delete').click();
  await expect(text(page, '$40 on 5 Jan 2027 will be removed')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(totals(page)).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^Gear.*31 Dec 2026/ })).toBeVisible();
});

test('a subscriber sees the yearly rate, and goes on to the breed’s Horizon', async ({ page }) => {
  const expenses = [
    ...['2026-10-03', '2026-11-03', '2026-12-03'].map((date) =>
      sampleExpense({ date, amount: 100 }),
    ),
    sampleExpense({ amount: 5 }),
    sampleExpense({ amount: 1284.5, category: 'vet', note: 'Swallowed a sock. '.repeat(12) }),
    sampleExpense({ amount: 380, category: 'insurance' }),
  ];
  await openExpenses(page, { expenses, profile: sampleProfile(), paid: true });
  await expect(text(page, '$1,200 a year')).toBeVisible();
  await checkScreen(page, 'expenses-full');
  await button(page, 'Horizon').click();
  await expect(page).toHaveURL('/breeds/beagle/horizon?dogId=biscuit');
});

test('a dog with no breed has no Horizon', async ({ page }) => {
  await openExpenses(page, { dogs: [sampleDog({ breedId: null })] });
  await expect(text(page, 'Spent in 2027')).toBeVisible();
  await expect(button(page, 'Horizon')).toHaveCount(0);
});
