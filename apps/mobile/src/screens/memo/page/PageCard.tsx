import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common';
import { SPACE } from '@/theme';

/** With the card's own padding, this gutter gives the 24-point reading margin. */
export const PAGE_GUTTER = SPACE.sm;

export function PageCard({ children }: { children: ReactNode }) {
  return <Card style={styles.page}>{children}</Card>;
}

const styles = StyleSheet.create({ page: { gap: SPACE.lg, paddingBottom: SPACE.lg } });
