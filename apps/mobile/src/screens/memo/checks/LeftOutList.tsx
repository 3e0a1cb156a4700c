import { addLineToMemo, type LeftOutItem } from '@preread/core/checks';
import type { MemoVersion } from '@preread/core/records';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Group, Tag, TextButton } from '@/components/common';
import { Plus } from '@/components/icons';
import { useAppStore, useShowToast } from '@/hooks';
import { SPACE } from '@/theme';

const INITIAL_ITEM_COUNT = 3;
const PAGE_SIZE = 10;
const KIND_TAGS = {
  ask: { label: 'Ask', hue: 'purple' },
  risk: { label: 'Risk', hue: 'red' },
  figure: { label: 'Figure', hue: 'grey' },
} as const;

interface LeftOutListProps {
  items: readonly LeftOutItem[];
  version: MemoVersion;
  notes: string;
}

export function LeftOutList({ items, version, notes }: LeftOutListProps) {
  const addVersion = useAppStore('library', (state) => state.addVersion);
  const showToast = useShowToast();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  if (items.length === 0) return null;
  const nextPageSize = Math.min(PAGE_SIZE, items.length - visibleCount);

  function addItem({ line, suggestedSectionIndex }: LeftOutItem) {
    addVersion(
      version.memoId,
      addLineToMemo(version, line, suggestedSectionIndex, notes),
      'manual',
    );
    showToast(`Added under “${version.sections[suggestedSectionIndex]?.heading}”`, 'success');
  }

  return (
    <Group title={`Left out of this version (${items.length})`}>
      {items.slice(0, visibleCount).map((item) => (
        <View key={item.line.index} style={styles.item}>
          <AppText>{item.line.content}</AppText>
          <View style={styles.actions}>
            <Tag {...KIND_TAGS[item.kind]} />
            <TextButton
              icon={Plus}
              label="Add to memo"
              accessibilityLabel={`Add to memo: ${item.line.content}`}
              onPress={() => addItem(item)}
            />
          </View>
        </View>
      ))}
      {nextPageSize > 0 && (
        <TextButton
          label={`Show ${nextPageSize} more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACE.md, paddingTop: SPACE.row },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
