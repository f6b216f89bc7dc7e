import { breedById } from '../domain/data/breeds.js';
import { rankBreeds } from '../domain/index.js';
import { sampleProfile } from '../domain/testing/samples.js';
import { button, checkScreen, expect, openApp, tab, test, text } from './support/app.js';

const profile = sampleProfile({ walkMin: 75, hoursOut: 5, budgetYear: 1500, kidsUnder6: true });
const names = rankBreeds(profile).map(({ breedId }) => breedById(breedId).name);
const rowOf = (page, name) => page.getByRole('article', { name, exact: true });

async function swipe(page, row, distance) {
  const { x, y, width } = await row.boundingBox();
  await page.mouse.move(x + width / 2, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + 40, { steps: 8 });
  await page.mouse.up();
}

test('dismissing a free match reveals no other, and can be undone or restored', async ({
  page,
}) => {
  await openApp(page, '/', { profile });
  await button(page, `Dismiss ${names[0]}`).click();
  await expect(page.getByRole('article')).toHaveCount(2);
  expect(await page.content()).not.toContain(names[3]);
  await checkScreen(page, 'matches-undo');
  await button(page, 'Undo').click();
  await expect(page.getByRole('article')).toHaveCount(3);

  await button(page, `Dismiss ${names[0]}`).click();
  await page.reload();
  await tab(page, 'Dismissed').click();
  await button(page, `Restore ${names[0]}`).click();
  await expect(text(page, /Nothing dismissed/)).toBeVisible();
  await checkScreen(page, 'matches-empty');
});

test('a swipe saves or dismisses without opening the breed, and a tap opens it', async ({
  page,
}) => {
  await openApp(page, '/matches', { profile });
  await swipe(page, rowOf(page, names[0]), 150);
  await expect(button(page, `Saved: remove ${names[0]}`)).toBeVisible();
  await expect.poll(async () => Math.round((await rowOf(page, names[0]).boundingBox()).x)).toBe(16);
  await swipe(page, rowOf(page, names[0]), -150);
  await expect(rowOf(page, names[0])).toHaveCount(0);
  await expect(page).toHaveURL('/matches');

  await rowOf(page, names[1]).getByRole('listitem').first().click();
  await expect(page.getByRole('heading', { level: 1, name: names[1] })).toBeVisible();
  await checkScreen(page, 'breed-unlocked');
  await page.goBack();
  await expect(rowOf(page, names[1])).toBeVisible();
});

test('a subscriber sees every rank', async ({ page }) => {
  await openApp(page, '/matches', { profile, paid: true });
  await expect(async () => {
    await page.getByRole('article').last().scrollIntoViewIfNeeded();
    await expect(page.getByRole('button', { name: /No\. 42/ })).toBeVisible({ timeout: 200 });
  }).toPass();
  await rowOf(page, names[41]).scrollIntoViewIfNeeded();
  await checkScreen(page, 'matches-paid-end');
});

test('when nothing fits, Matches says what holds every breed back', async ({ page }) => {
  const busy = sampleProfile({ hoursOut: 11, sizes: ['large', 'giant'] });
  await openApp(page, '/matches', { profile: busy });
  await expect(text(page, /Time alone holds every breed back/)).toBeVisible();
  await expect(text(page, 'Showing only large and giant breeds')).toBeVisible();
  await expect(text(page, 'Deal-breaker: time alone')).toHaveCount(3);
  await checkScreen(page, 'matches-poor');
});

test('check 2: a high-energy breed fails on exercise for a free user who walks 20 minutes', async ({
  page,
}) => {
  await openApp(page, '/library', {
    profile: sampleProfile({ walkMin: 20, homeType: 'apartment' }),
  });
  await page.getByLabel('Search breeds').fill('border collie');
  await page.getByRole('button', { name: /Border Collie/ }).click();
  const risk = page
    .getByRole('list', { name: 'Risks' })
    .getByRole('listitem')
    .filter({ hasText: 'Exercise.' });
  await expect(risk).toContainText('Needs about 120 min a day, you offer 20: 100 min short');
  expect(parseInt(await risk.innerText())).toBeLessThan(50);
  await expect(text(page, '/ 100')).toHaveCount(0);
  await checkScreen(page, 'breed-locked');
  await text(page, /not veterinary advice/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'breed-facts');

  await button(page, 'Save Border Collie').click();
  await tab(page, 'Matches').click();
  await tab(page, 'Saved').click();
  await expect(rowOf(page, 'Border Collie')).toContainText(/Score locked.*Deal-breakers: exercise/);
});

test('the Library lists mixes first, and finds a breed as people type it', async ({ page }) => {
  await openApp(page, '/library');
  const rows = page.getByRole('button', { name: /min a day/ });
  await expect(rows).toHaveCount(42);
  await expect(rows.first()).toContainText('Cavapoo');
  await expect(rows.nth(8)).toContainText('Australian Shepherd');
  await checkScreen(page, 'library');

  const searches = {
    LAB: 'Labrador Retriever',
    alsatian: 'German Shepherd',
    'shih-tzu': 'Shih Tzu',
    daschund: 'Dachshund',
  };
  for (const [typed, name] of Object.entries(searches)) {
    await page.getByLabel('Search breeds').fill(typed);
    await expect(rows.first()).toContainText(name);
  }
  await page.getByLabel('Search breeds').fill('<b>zebra</b>');
  await expect(text(page, /No breed by that name/)).toBeVisible();
  await checkScreen(page, 'library-empty');
});
