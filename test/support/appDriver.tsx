import { App } from '@preread/mobile/App';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import type { LifecycleState } from '@/services';
import { createTestServices, type TestServices } from './testServices';

const AUTOSAVE_WAIT_MS = 1000;

jest.useFakeTimers();

/** Runs pending promises, and the timers that fall due within `durationMs`. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(services = createTestServices()) {
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Lets autosave run, kills the app with no warning, and launches it on the same storage. */
export async function relaunchApp(services: TestServices) {
  await advanceTime(AUTOSAVE_WAIT_MS);
  screen.unmount();
  await launchApp(services);
}

export async function setLifecycleState(services: TestServices, state: LifecycleState) {
  act(() => services.lifecycle.setState(state));
  await advanceTime();
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await advanceTime();
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);
export const chooseOption = (name: string | RegExp) => pressControl('radio', name);

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** The native header's Back button. */
export async function goBack() {
  act(() => navigationRef.goBack());
  await advanceTime();
}

export async function startDraft(notes: string) {
  await pressButton('New memo');
  await typeText('Meeting notes', notes);
}

export async function generateMemo(notes: string) {
  await startDraft(notes);
  await pressButton('Generate');
}

export function getCurrentScreenName() {
  return navigationRef.getCurrentRoute()?.name;
}
