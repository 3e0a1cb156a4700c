import { Switch } from 'react-native';
import { Row, Touchable } from '@/components/common';
import { Lock } from '@/components/icons';
import { useAppStore, useServices, useShowToast } from '@/hooks';

const LOCK_DETAILS = {
  ios: 'Face ID, Touch ID or passcode',
  android: 'Uses your screen lock. Also hides Preread from Recents and screenshots.',
};

export function AppLockRow() {
  const showToast = useShowToast();
  const { platform } = useServices().system;
  const isEnabled = useAppStore('settings', (state) => state.settings.isAppLockEnabled);
  const setAppLockEnabled = useAppStore('lock', (state) => state.setAppLockEnabled);

  async function toggleLock() {
    const result = await setAppLockEnabled(!isEnabled);
    if (result === 'notEnrolled' && !isEnabled) {
      showToast("Set a screen lock in this phone's settings first.", 'error');
    }
  }

  return (
    // Extends the switch's touch target to the whole row. Screen readers reach only the switch.
    <Touchable accessible={false} role="none" tabIndex={-1} onPress={toggleLock}>
      <Row
        icon={Lock}
        label="App lock"
        detail={LOCK_DETAILS[platform]}
        accessory={<Switch aria-label="App lock" value={isEnabled} onValueChange={toggleLock} />}
      />
    </Touchable>
  );
}
