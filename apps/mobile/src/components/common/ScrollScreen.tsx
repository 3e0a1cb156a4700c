import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACE } from '@/theme';
import { Footer } from './Footer';

interface ScrollScreenProps {
  footer?: ReactNode;
  gutter?: number;
  /** The height below the focused field that must also stay above the keyboard. */
  heightBelowField?: number;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A scrolling page that keeps the focused field and the footer above the keyboard. */
export function ScrollScreen({
  footer,
  gutter = SPACE.md,
  heightBelowField = SPACE.lg,
  scrollRef,
  children,
}: ScrollScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const padding = {
    paddingHorizontal: gutter,
    paddingBottom: SPACE.lg + (footer ? 0 : insets.bottom),
  };
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={footerHeight + heightBelowField}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACE.md, paddingTop: SPACE.sm },
});
