import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import App from '../../App';
import { persistOptions } from '../../src/api/queryClient';
import { storeSignIn } from '../../src/stores/authStore';
import { createMemoryServer } from './memoryServer';
import { createMemorySocket } from './memorySocket';
import { institute } from './records';
import { createScriptedNotifier } from './scriptedNotifier';

/** Opens the whole app at the address `path`, as `user` or signed out. */
export async function renderApp({ user, path = '', routes, socketReplies }) {
  const server = createMemoryServer({
    'GET /institute': institute,
    'GET /me': user,
    'GET /notifications/unread-count': { unreadCount: 0 },
    'GET /chats/unread-count': { unreadCount: 0 },
    ...routes,
  });
  const socket = createMemorySocket(socketReplies);
  const notifier = createScriptedNotifier();
  const services = {
    http: { baseURL: 'https://institute.test', adapter: server.adapter },
    createSocket: () => socket,
    createNotifier: () => notifier,
  };

  // Discards the cache that a throttled write from the previous test may still persist.
  persistOptions.buster = randomUUID();
  if (user) await storeSignIn({ token: 'test-token', user });
  Linking.getInitialURL.mockResolvedValue(`frontbench://app/${path}`);
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  return { server, socket, notifier };
}

export async function pressButton(name, role = 'button') {
  const button = await screen.findByRole(role, { name, disabled: false });
  // The handler's promise is not awaited: it may be waiting for a confirmation dialog.
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function typeInto(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function setOnline(isOnline) {
  return act(async () => onlineManager.setOnline(isOnline));
}

export async function setSwitch(label, isOn) {
  const toggle = await screen.findByLabelText(label);
  await act(async () => fireEvent(toggle, 'valueChange', isOn));
}
