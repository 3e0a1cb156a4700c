import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/theme';
import { Bar } from './Bar';
import { Card } from './Card';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  onDismiss(): void;
  buttons: ReactNode;
  children: ReactNode;
}

/** A centred card whose content scrolls above its buttons. Open while it is mounted. */
export function Dialog({ title, onDismiss, buttons, children }: DialogProps) {
  return (
    <Overlay title={title} position="center" onDismiss={onDismiss}>
      <Card style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        <Bar style={styles.buttons}>{buttons}</Bar>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACE.row, padding: SPACE.sm },
  buttons: { gap: SPACE.sm },
});
