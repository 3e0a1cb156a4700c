import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore, useServices } from '@/hooks';
import { LockScreen } from './LockScreen';

/** Hides `children` while the app is locked. They stay mounted, so nothing typed is lost. */
export function AppLock({ children }: { children: ReactNode }) {
  const { deviceLock, system } = useServices();
  const isEnabled = useAppStore('settings', (state) => state.settings.isAppLockEnabled);
  const isUnlocked = useAppStore('lock', (state) => state.isUnlocked);
  const unlockApp = useAppStore('lock', (state) => state.unlockApp);
  const isLocked = isEnabled && !isUnlocked;
  // On Android the protection also blocks screenshots, so there it comes only with the lock.
  const shouldProtectAppSwitcher = isEnabled || system.platform === 'ios';

  useEffect(() => void unlockApp(), [unlockApp]);
  useEffect(() => {
    void deviceLock.setAppSwitcherProtection(shouldProtectAppSwitcher);
  }, [deviceLock, shouldProtectAppSwitcher]);

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && <LockScreen onUnlock={unlockApp} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
