import type { AppStateStatus } from 'react-native';
import type { FakeServices } from '../fakes/fakeServices';
import type { StorageSeed } from '../sampleData/seedStorage';

import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@niyam/app/App';

import { createFakeServices } from '../fakes/fakeServices';
import { seedStorage } from '../sampleData/seedStorage';

configure({ asyncUtilTimeout: 15_000 });

const addAppStateListener = jest.spyOn(AppState, 'addEventListener');

async function mountApp(services: FakeServices) {
  addAppStateListener.mockClear();
  render(<App services={services} />);
  await waitFor(() => expect(screen.queryByText('Opening your journal')).not.toBeOnTheScreen());
}

/** Renders the whole app on `services`. The fake clock reads 15:00 IST on Tuesday 19 January 2027. */
export async function renderApp(seed: StorageSeed = {}, services = createFakeServices()) {
  await seedStorage(services.storage, services.clock, seed);
  await mountApp(services);
  return services;
}

/** Unmounts the app and starts it again on the same storage. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await mountApp(services);
}

/** Runs `action`, then lets the validation and the storage write that it starts finish inside `act`. */
export async function runAndSettle(action: () => void) {
  await act(async () => {
    action();
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
}

/** Moves the app to the foreground, the background or the iOS task switcher. */
export async function setAppState(status: AppStateStatus) {
  await runAndSettle(() => addAppStateListener.mock.calls.forEach(([, listener]) => listener(status)));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await runAndSettle(() => fireEvent.press(control));
}

/** Replaces the text of each field, by label. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const field = await screen.findByLabelText(label);
    await runAndSettle(() => fireEvent.changeText(field, text));
    await runAndSettle(() => fireEvent(field, 'blur'));
  }
}

/** Deletes a swipeable row through its accessibility action, and confirms. */
export async function deleteRow(name: string | RegExp) {
  const row = await screen.findByRole('button', { name });
  await runAndSettle(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }));
  await pressControl('Delete');
  await screen.findByRole('button', { name: 'Undo' });
}
