import { TEST_PASSWORD } from '../../server/test/accounts/support.js';
import { getButton, getField } from './fixtures.js';

/** Signs in a user from createUserWithPassword through the sign-in screen. */
export async function signInByEmail(page, { email }) {
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await getField(page, 'E-mail address').fill(email);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Sign in').click();
}
