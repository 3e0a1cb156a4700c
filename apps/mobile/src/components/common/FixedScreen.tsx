import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN } from '@/theme';
import { Footer } from './Footer';

/** A page whose content scrolls by itself, such as a list. It shrinks above the keyboard. */
export function FixedScreen({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={styles.content}>{children}</View>
      <Footer>{footer}</Footer>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...CONTENT_COLUMN, flex: 1 },
});
