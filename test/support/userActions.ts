import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { FakeServices } from '../../dev/createFakeServices';
import type { LifecycleEvent } from '../../src/api/AppLifecycle';
import { waitForIdle, waitForTabTransition } from './renderApp';

/** Presses the last match, which is the one on the topmost screen or sheet. */
export async function press(name: string | RegExp, role = 'button') {
  const elements = await screen.findAllByRole(role, { name });
  fireEvent.press(elements.at(-1)!);
  await waitForIdle();
}

export async function openTab(name: string) {
  await press(new RegExp(`^${name}(,|$)`), Platform.OS === 'ios' ? 'button' : 'tab');
  await waitForTabTransition();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text);
  await waitForIdle();
}

/** Fills the date or time picker that is open, and confirms it. */
export async function completePicker(value: string) {
  fireEvent.changeText(await screen.findByTestId('text-picker'), value);
  await press('Done');
}

export async function pickDate(fieldLabel: string, date: string) {
  await press(new RegExp(`^${fieldLabel}`));
  await completePicker(date);
}

export async function emitLifecycleEvent(services: FakeServices, event: LifecycleEvent) {
  act(() => services.appLifecycle.emit(event));
  await waitForIdle();
}
