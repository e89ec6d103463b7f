import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {App} from '@/App';
import {createAppRuntime} from '@/runtime';
import type {Services} from '@/services/Services';

import {createFakeApiServer} from '../fakeApi';
import {createFakeServices} from '../fakes';

// Importing this module puts the test file on fake timers.
beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
});

/** Runs due timers and the requests and renders that follow from them. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs an event from outside the app, such as another driver's save, and its consequences. */
export async function runEvent(emitEvent: () => unknown) {
  await act(async () => {
    emitEvent();
  });
  await advanceTime();
}

export async function pressButton(name: string | RegExp) {
  await runEvent(() => fireEvent.press(screen.getByRole('button', {name})));
}

export async function pressTab(title: string) {
  await runEvent(() =>
    fireEvent.press(screen.getByLabelText(new RegExp(`^${title}, tab`))),
  );
}

export async function enterText(label: string, text: string) {
  await runEvent(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

/** One phone, and a fake API server with one empty store. */
export function createTestApp(
  overrides: Partial<Omit<Services, 'transport'>> = {},
) {
  const server = createFakeApiServer();
  const store = server.addStore({name: 'Test Store'});
  const services = createFakeServices({transport: server.transport});
  Object.assign(services, overrides);

  /** Mounts the app on whatever the phone has stored. */
  async function launch() {
    render(<App services={services} />);
    await advanceTime();
  }

  async function launchAs(role: 'driver' | 'manager') {
    const {session} = createAppRuntime(services);
    await session.unlock(store.accessCode);
    if (role === 'manager') {
      await session.unlockManager(store.managerCode);
    }
    await launch();
  }

  async function relaunch() {
    screen.unmount();
    await launch();
  }

  return {server, store, services, launch, launchAs, relaunch};
}
