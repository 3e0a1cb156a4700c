import { BUILTIN_FORMAT_KEYS, getFormatName } from '@preread/core/formats';
import type { Memo } from '@preread/core/records';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/common';
import { getFormatAppearance } from '@/components/formatAppearance';
import { SPACE } from '@/theme';

interface FormatChipsProps {
  memos: readonly Memo[];
  selectedKey: string | null;
  onSelect(formatKey: string | null): void;
}

/** Formats in use come first, the most recent leading. */
function getFormatNames(memos: readonly Memo[]): Map<string, string> {
  const namesByKey = new Map<string, string>();
  for (const { formatKey, formatName } of memos) {
    if (!namesByKey.has(formatKey)) namesByKey.set(formatKey, formatName);
  }
  for (const formatKey of BUILTIN_FORMAT_KEYS) namesByKey.set(formatKey, getFormatName(formatKey));
  return namesByKey;
}

export const FormatChips = memo(function FormatChips({
  memos,
  selectedKey,
  onSelect,
}: FormatChipsProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter by format"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label="All"
        hue="blue"
        isSelected={selectedKey === null}
        onPress={() => onSelect(null)}
      />
      {[...getFormatNames(memos)].map(([formatKey, name]) => (
        <Chip
          key={formatKey}
          label={name}
          hue={getFormatAppearance(formatKey).hue}
          isSelected={selectedKey === formatKey}
          onPress={() => onSelect(formatKey)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.xs, paddingHorizontal: SPACE.md },
});
