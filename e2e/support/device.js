import { sampleDevice } from '../../domain/testing/samples.js';

/** Stores `data` (see `sampleDevice`) in the page's browser profile, without starting the app. */
export async function seedDevice(page, data) {
  await page.goto('/health');
  await page.evaluate((pairs) => {
    for (const [key, text] of pairs) localStorage.setItem(key, text);
  }, sampleDevice(data));
}

/** Opens the app at `path`, on a device that holds `data`. */
export async function openApp(page, path = '/', data = null) {
  if (data) await seedDevice(page, data);
  await page.goto(path);
  await page.getByRole('heading', { level: 1 }).waitFor();
}
