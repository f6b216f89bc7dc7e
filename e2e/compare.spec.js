import { sampleProfile } from '../domain/testing/samples.js';
import { button, checkScreen, expect, openApp, test, text } from './support/app.js';

const saved = (breedId) => ({ breedId, state: 'saved', markedAt: '2027-01-01T00:00:00.000Z' });
const COMPARED = ['Cavalier King Charles Spaniel', 'German Shorthaired Pointer', 'Poodle'];

test('check 5: a fourth breed is refused, and the list is unchanged', async ({ page }) => {
  const marks = [
    'cavalier-king-charles-spaniel',
    'german-shorthaired-pointer',
    'poodle',
    'pug',
  ].map(saved);
  const profile = sampleProfile({ homeType: 'apartment', budgetYear: 1500, cats: true });
  await openApp(page, '/compare', { profile, marks, paid: true });
  await checkScreen(page, 'compare-empty');
  for (const name of [...COMPARED, 'Pug']) await page.getByRole('checkbox', { name }).click();
  await expect(page.getByRole('alert')).toContainText('up to 3 breeds');
  const columns = page.getByRole('table', { name: 'Scores' }).getByRole('columnheader');
  await expect(columns).toContainText(COMPARED);
  await expect(columns).toHaveCount(4);
  await checkScreen(page, 'compare');
  await page.getByRole('rowheader', { name: 'Health' }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'compare-table');

  await openApp(page, '/breeds/beagle');
  await button(page, 'Compare').click();
  await expect(text(page, /up to 3 breeds/)).toBeVisible();
  await expect(button(page, 'Save Beagle')).toBeVisible();
});

test('Compare on a breed saves it and adds it', async ({ page }) => {
  await openApp(page, '/breeds/beagle', { profile: sampleProfile(), paid: true });
  await button(page, 'Compare').click();
  await expect(page.getByRole('checkbox', { name: 'Beagle' })).toBeChecked();
});

test('for a free user Compare leads to the paywall', async ({ page }) => {
  await openApp(page, '/breeds/beagle', { profile: sampleProfile() });
  await button(page, 'Compare').click();
  await expect(page).toHaveURL('/upgrade');
});
