import type { Memo } from '@preread/core/records';
import { View } from 'react-native';
import { AppText, Tag, Touchable } from '@/components/common';
import { formatTime } from '@/components/dateLabels';
import { getFormatAppearance } from '@/components/formatAppearance';
import { getLanguageName } from '@/components/languageOptions';
import { createThemedStyles, RADIUS, SPACE } from '@/theme';

const STATUS_TAGS = {
  draft: { label: 'Draft', hue: 'orange' },
  generated: { label: 'Generated', hue: 'green' },
  edited: { label: 'Edited', hue: 'purple' },
} as const;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface MemoCardProps {
  memo: Memo;
  onOpen(): void;
  onDelete(): void;
}

export function MemoCard({ memo, onOpen, onDelete }: MemoCardProps) {
  const styles = useStyles();
  const status = STATUS_TAGS[memo.status];
  const languageName = getLanguageName(memo.language);
  const time = formatTime(memo.updatedAt);
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={[memo.title, memo.formatName, languageName, status.label, time].join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onDelete}
        onLongPress={onDelete}
        onPress={onOpen}
        style={styles.content}
      >
        <View style={styles.titleRow}>
          <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
            {memo.title}
          </AppText>
          <AppText variant="hint" hue="grey" style={styles.time}>
            {time}
          </AppText>
        </View>
        {memo.excerpt !== '' && (
          <AppText variant="detail" hue="grey" numberOfLines={2}>
            {memo.excerpt}
          </AppText>
        )}
        <View style={styles.tags}>
          <Tag label={memo.formatName} {...getFormatAppearance(memo.formatKey)} />
          <Tag label={languageName} hue="grey" />
          <Tag {...status} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // The opaque card hides the swipe action while the content shows its pressed state.
  card: { borderRadius: RADIUS.card, backgroundColor: palette.card },
  content: { gap: SPACE.xs, padding: SPACE.md },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  title: { flex: 1, minWidth: 0 },
  time: { flexShrink: 0 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.xs },
}));
