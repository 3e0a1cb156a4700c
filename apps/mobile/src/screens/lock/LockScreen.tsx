import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Button, ScrollScreen } from '@/components/common';
import { IconHeader } from '@/components/IconHeader';
import { Lock } from '@/components/icons';
import { useAndroidBack } from '@/hooks';
import { createThemedStyles } from '@/theme';

const TITLE = 'Preread is locked';

export function LockScreen({ onUnlock }: { onUnlock(): void }) {
  const styles = useStyles();
  // Back must not reach the hidden screens.
  useAndroidBack(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={TITLE}
      style={[StyleSheet.absoluteFill, styles.page]}
    >
      <ScrollScreen footer={<Button label="Unlock" onPress={onUnlock} />}>
        <View style={styles.content}>
          <IconHeader icon={Lock} title={TITLE} subtitle="Unlock it to see your notes and memos." />
        </View>
      </ScrollScreen>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { backgroundColor: palette.page },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
