import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { AppText, IconDisc } from './common';
import type { Icon } from './icons';

interface IconHeaderProps {
  icon: Icon;
  title: string;
  subtitle: string;
}

export function IconHeader({ icon, title, subtitle }: IconHeaderProps) {
  return (
    <View>
      <IconDisc icon={icon} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText hue="grey" isCentered>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACE.sm } });
