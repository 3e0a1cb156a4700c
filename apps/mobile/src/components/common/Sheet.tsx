import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADIUS, SPACE } from '@/theme';
import { AppText } from './AppText';
import { Bar } from './Bar';
import { Overlay } from './Overlay';
import { TextButton } from './TextButton';

interface SheetProps {
  title: string;
  closeLabel?: string;
  onClose(): void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while it is mounted. */
export function Sheet({ title, closeLabel = 'Cancel', onClose, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} position="bottom" onDismiss={onClose}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <Bar style={styles.header}>
          <AppText role="heading" variant="cardTitle" style={styles.title}>
            {title}
          </AppText>
          <TextButton label={closeLabel} onPress={onClose} />
        </Bar>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <Bar style={styles.footer}>{footer}</Bar> : null}
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((palette) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    // In dark mode the sheet and the page behind it are both black.
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  footer: { gap: SPACE.sm, padding: SPACE.md, paddingTop: SPACE.sm },
}));
