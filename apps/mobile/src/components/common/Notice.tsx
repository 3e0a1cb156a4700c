import { StyleSheet, View } from 'react-native';
import type { Icon } from '@/components/icons';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { type Hue, ICON_SIZE, RADIUS, SPACE, usePalette } from '@/theme';
import { AppText } from './AppText';
import { TextButton, type TextButtonProps } from './TextButton';

interface NoticeProps {
  hue: Hue;
  icon: Icon;
  message: string;
  detail?: string;
  actions?: readonly TextButtonProps[];
  /** Announces the message to screen readers when it appears. */
  isAlert?: boolean;
}

export function Notice({
  hue,
  icon: NoticeIcon,
  message,
  detail,
  actions = [],
  isAlert,
}: NoticeProps) {
  const { text, tint } = usePalette().hues[hue];
  useAnnouncement(isAlert ? message : null);
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <NoticeIcon color={text} size={ICON_SIZE.row} />
      <View style={styles.content}>
        <AppText role={isAlert ? 'alert' : undefined} variant="notice" hue={hue}>
          {message}
        </AppText>
        {detail ? <AppText variant="detail">{detail}</AppText> : null}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} hue={hue} {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.row, borderRadius: RADIUS.card },
  content: { flex: 1, gap: SPACE.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.lg,
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.sm,
  },
});
