import { type ReactNode, useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CONTENT_COLUMN, createThemedStyles, SPACE } from '@/theme';
import { OverlayPortal } from './OverlayHost';

// Reanimated skips these when the system asks for reduced motion.
const SCRIM_ENTRANCE = FadeIn.duration(150);
const PANEL_ENTRANCE = FadeInDown.duration(200);

interface OverlayProps {
  title: string;
  position: 'bottom' | 'center';
  /** Called on Android's Back, the screen reader's escape, and a tap outside a bottom sheet. */
  onDismiss(): void;
  children: ReactNode;
}

export function Overlay({ title, position, onDismiss, children }: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A sheet reaches the bottom edge, and pads its own content.
  const safeAreaPadding = {
    paddingTop: insets.top + SPACE.lg,
    paddingBottom: position === 'center' ? insets.bottom + SPACE.lg : 0,
  };
  useAnnouncement(title);
  useAndroidBack(onDismiss);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <OverlayPortal>
      <Animated.View entering={SCRIM_ENTRANCE} style={[StyleSheet.absoluteFill, styles.scrim]} />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View style={[styles.frame, styles[position], safeAreaPadding]}>
          {position === 'bottom' && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onDismiss()}
              style={StyleSheet.absoluteFill}
            />
          )}
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            entering={PANEL_ENTRANCE}
            style={styles.panel}
          >
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </OverlayPortal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  frame: { flex: 1 },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
  panel: { ...CONTENT_COLUMN, flexShrink: 1 },
}));
