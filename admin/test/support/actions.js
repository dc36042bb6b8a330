import { screen, waitFor } from '@testing-library/react';

export async function clickButton(user, name) {
  await user.click(await screen.findByRole('button', { name }));
}

/** Waits until the latest request that matches `pattern` has the `expected` properties. */
export function expectRequest(server, pattern, expected = {}) {
  return waitFor(() => expect(server.getRequests(pattern).at(-1)).toMatchObject(expected));
}
