import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  goBack,
  launchApp,
  pressButton,
  relaunchApp,
  setLifecycleState,
  typeText,
} from '../support/appDriver';
import { createTestServices } from '../support/testServices';

let services;

const getLockSwitch = () => screen.getByRole('switch', { name: 'App lock' });
const isLocked = () => screen.queryByText('Preread is locked') !== null;

async function openSettings(switchValues = {}) {
  services = await launchApp(createTestServices(switchValues));
  await pressButton('Settings');
}

async function toggleLock() {
  fireEvent(getLockSwitch(), 'valueChange');
  await advanceTime();
}

async function leaveAndReturn(state = 'background') {
  await setLifecycleState(services, state);
  await setLifecycleState(services, 'active');
}

/** Keeps the next prompt open until the returned function answers it. */
function deferNextPrompt() {
  let resolvePrompt;
  services.deviceLock.authenticateOwner.mockReturnValueOnce(
    new Promise((resolve) => (resolvePrompt = resolve)),
  );
  return async function answerPrompt(isAuthenticated) {
    resolvePrompt(isAuthenticated);
    await advanceTime();
  };
}

describe('with the lock off', () => {
  test('the app never prompts', async () => {
    await openSettings();
    await leaveAndReturn();
    expect(services.deviceLock.authenticateOwner).not.toHaveBeenCalled();
    expect(isLocked()).toBe(false);
  });

  test('a failed authentication leaves it off', async () => {
    await openSettings();
    services.deviceLock.authenticateOwner.mockResolvedValue(false);
    await toggleLock();
    expect(getLockSwitch()).not.toBeChecked();
  });

  test('a phone with no screen lock cannot turn it on', async () => {
    await openSettings({ screenLock: 'none' });
    await toggleLock();
    expect(getLockSwitch()).not.toBeChecked();
    expect(screen.getByText(/^Set a screen lock/)).toBeVisible();
  });

  test('iOS still protects the app switcher', async () => {
    await openSettings({ platform: 'ios' });
    expect(services.deviceLock.setAppSwitcherProtection.mock.calls).toEqual([[true]]);
  });

  test('Android protects the app switcher once it is turned on', async () => {
    await openSettings({ platform: 'android' });
    await toggleLock();
    expect(services.deviceLock.setAppSwitcherProtection.mock.calls).toEqual([[false], [true]]);
  });
});

describe('with the lock on', () => {
  beforeEach(async () => {
    await openSettings();
    await toggleLock();
    await goBack();
    services.deviceLock.authenticateOwner.mockClear().mockResolvedValue(false);
  });

  test('content is invisible and inaccessible from launch', async () => {
    deferNextPrompt();
    await relaunchApp(services);
    expect(screen.queryByRole('button', { name: 'New memo' })).toBeNull();
    expect(screen.getByText('New memo', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('the app locks on entering the background', async () => {
    await setLifecycleState(services, 'background');
    expect(isLocked()).toBe(true);
  });

  test('the inactive state does not lock it', async () => {
    await leaveAndReturn('inactive');
    expect(isLocked()).toBe(false);
  });

  test('an open dialog is hidden too', async () => {
    await pressButton('Settings');
    await pressButton('Delete all data');
    await leaveAndReturn();
    expect(screen.queryByRole('button', { name: 'Delete everything' })).toBeNull();
  });

  test('unsaved text is still there after Unlock', async () => {
    await pressButton('Templates');
    await pressButton('New template');
    await typeText('Template name', 'Gate review');
    await leaveAndReturn();
    services.deviceLock.authenticateOwner.mockResolvedValue(true);
    await pressButton('Unlock');
    expect(screen.getByLabelText('Template name')).toHaveDisplayValue('Gate review');
  });

  describe.each(['inactive', 'background'])('a prompt that reports %s', (promptState) => {
    test.each([true, false])('is not repeated after the result %s', async (isAuthenticated) => {
      const answerPrompt = deferNextPrompt();
      await leaveAndReturn();
      await setLifecycleState(services, promptState);
      await answerPrompt(isAuthenticated);
      await setLifecycleState(services, 'active');
      expect(services.deviceLock.authenticateOwner).toHaveBeenCalledTimes(1);
      expect(isLocked()).toBe(!isAuthenticated);
    });
  });

  test('an error from the prompt keeps it locked', async () => {
    services.deviceLock.authenticateOwner.mockRejectedValue(new Error('No current activity.'));
    await leaveAndReturn();
    expect(isLocked()).toBe(true);
  });

  test('a phone whose screen lock was removed opens', async () => {
    services.switches.setState({ screenLock: 'none' });
    await relaunchApp(services);
    expect(screen.getByRole('button', { name: 'New memo' })).toBeVisible();
  });

  test.each([true, false])('turning it off follows the result %s', async (isAuthenticated) => {
    services.deviceLock.authenticateOwner.mockResolvedValue(isAuthenticated);
    await pressButton('Settings');
    await toggleLock();
    expect(getLockSwitch().props.value).toBe(!isAuthenticated);
  });

  test('leaving the app during the prompt to turn it off locks it', async () => {
    const answerPrompt = deferNextPrompt();
    await pressButton('Settings');
    await toggleLock();
    await leaveAndReturn();
    await answerPrompt(false);
    expect(isLocked()).toBe(true);
  });
});
