import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '@/hooks';

/** Shows `children` at the right of the current screen's header. */
export function HeaderActions({ children }: { children: ReactNode }) {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    if (!children) return;
    navigation.setOptions({ headerRight: () => <View style={styles.actions}>{children}</View> });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, children]);
  return null;
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', alignItems: 'center' } });
