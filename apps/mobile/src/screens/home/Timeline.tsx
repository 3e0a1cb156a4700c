import type { Memo } from '@preread/core/records';
import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { formatDay, isSameLocalDay } from '@/components/dateLabels';
import { DeleteMemoDialog } from '@/components/DeleteMemoDialog';
import { ModelGate } from '@/components/ModelGate';
import { StorageNotice } from '@/components/StorageNotice';
import { useAppNavigation } from '@/hooks';
import { SPACE } from '@/theme';
import { QuotaBanner } from './QuotaBanner';
import { TimelineEntry } from './TimelineEntry';
import { useToday } from './useToday';

function Notices() {
  return (
    <View style={styles.notices}>
      <StorageNotice />
      <ModelGate />
      <QuotaBanner />
    </View>
  );
}

export function Timeline({
  memos,
  emptyView,
}: {
  memos: readonly Memo[];
  emptyView: ReactElement;
}) {
  const navigation = useAppNavigation();
  const today = useToday();
  const [memoToDelete, setMemoToDelete] = useState<Memo | null>(null);
  const closeDialog = () => setMemoToDelete(null);
  const openMemo = useCallback(
    ({ id, status }: Memo) =>
      navigation.navigate(status === 'draft' ? 'Notes' : 'Memo', { memoId: id }),
    [navigation],
  );

  function renderEntry({ item: memo, index }: ListRenderItemInfo<Memo>) {
    const previousMemo = memos[index - 1];
    const isFirstOfDay = !previousMemo || !isSameLocalDay(previousMemo.updatedAt, memo.updatedAt);
    return (
      <TimelineEntry
        memo={memo}
        dayLabel={isFirstOfDay ? formatDay(memo.updatedAt, today) : null}
        onOpen={openMemo}
        onDelete={setMemoToDelete}
      />
    );
  }

  return (
    <>
      <FlatList
        data={memos}
        // Keyed by index, so that a search updates the rows instead of mounting new gestures.
        keyExtractor={(_memo, index) => String(index)}
        renderItem={renderEntry}
        ListHeaderComponent={Notices}
        ListEmptyComponent={emptyView}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {memoToDelete && (
        <DeleteMemoDialog memo={memoToDelete} onDeleted={closeDialog} onCancel={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  notices: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
