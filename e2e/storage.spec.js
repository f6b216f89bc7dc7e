import { sampleDog, sampleExpense } from '../domain/testing/samples.js';
import { button, checkScreen, expect, openApp, seedDevice, test, text } from './support/app.js';

const EXPENSES = '/dogs/biscuit/expenses';
const dogs = [sampleDog()];

async function startExpense(page, amount) {
  await button(page, 'Add expense').click();
  await page.getByRole('radio', { name: 'Food' }).click();
  await page.getByLabel('Amount (USD)').fill(amount);
}

test('two tabs keep and show each other’s entries', async ({ page, context }) => {
  await openApp(page, EXPENSES, { dogs });
  const other = await context.newPage();
  await openApp(other, EXPENSES);
  await startExpense(page, '11');
  await startExpense(other, '22');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /\$11/ })).toBeVisible();
  await button(other, 'Save').click();
  for (const each of [page, other])
    await expect(each.getByRole('button', { name: /^Food/ })).toHaveCount(2);
});

test('a full store says so and keeps the form, which saves once there is room', async ({
  page,
}) => {
  await openApp(page, EXPENSES, { dogs });
  await page.evaluate(() => {
    for (let size = 1 << 22; size >= 1; size >>= 1) {
      try {
        localStorage.setItem('filler', (localStorage.filler ?? '') + 'x'.repeat(size));
      } catch {
        // Half as much may still fit.
      }
    }
  });
  await startExpense(page, '12,50');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await checkScreen(page, 'storage-full');
  await page.evaluate(() => localStorage.removeItem('filler'));
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /\$12\.50/ })).toBeVisible();
});

test('a damaged value is reported, and the rest opens', async ({ page }) => {
  await seedDevice(page, { dogs, expenses: [sampleExpense()] });
  await page.evaluate(() =>
    localStorage.setItem('dog-breed-matching/1/expenses/biscuit/2025', '{"for'),
  );
  await openApp(page, EXPENSES);
  await expect(text(page, /This affects expenses from 2025/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Food.*\$40/ })).toBeVisible();
  await checkScreen(page, 'storage-damaged');
});

test('data from a newer version is left alone, with a message', async ({ page }) => {
  await seedDevice(page, { dogs });
  await page.evaluate(() =>
    localStorage.setItem('dog-breed-matching/root/generation', '{"format":2}'),
  );
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('newer version');
});
