import { act, configure, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { ServicesContext } from '@/hooks/use-services';
import { createServices } from '@/services/services';

import type { TestPhone } from './test-phone';

// `renderRouter` turns on fake timers, so this timeout is simulated time.
configure({ asyncUtilTimeout: 4000 });

const appStateListeners = new Set<(state: string) => void>();
jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

/** Renders the real routes on `phone`. */
export function launchApp(phone: TestPhone, initialUrl = '/') {
  return renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={phone}>{children}</ServicesContext>,
  });
}

/** Quits and launches again. Only what is in the stores survives. */
export function restartApp(phone: TestPhone, initialUrl = '/') {
  screen.unmount();
  return launchApp(Object.assign(phone, createServices(phone)), initialUrl);
}

export async function returnToForeground() {
  for (const state of ['background', 'active']) {
    await act(async () => {
      for (const listener of appStateListeners) listener(state);
    });
  }
}

export async function advanceTimers(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressButton(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}
