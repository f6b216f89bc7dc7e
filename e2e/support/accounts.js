import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { clientFor, PASSWORD } from '../../backend/testing/client.js';
import { openApp } from './device.js';

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** A new account on the real server, with the calls that another device of its owner could make. */
export const newAccount = (baseURL, email = newEmail()) => clientFor(baseURL).newAccount(email);

export async function submitSignIn(page, email, { password = PASSWORD, button = 'Sign in' } = {}) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: button, exact: true }).click();
}

/** Opens Settings on a device that holds `data`, and signs in there. */
export async function openSignedIn(page, { email }, data) {
  await openApp(page, '/settings', data);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page).toHaveURL(/\/sign-in$/);
  await submitSignIn(page, email);
  await page.getByRole('button', { name: 'Backup now' }).waitFor();
}
