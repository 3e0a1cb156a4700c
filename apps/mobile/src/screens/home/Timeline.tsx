import type { Memo } from '@preread/core/records';
import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { formatDay, isSameLocalDay } from '@/components/dateLabels';
import { DeleteMemoDialog } from '@/components/DeleteMemoDialog';
import { ModelGate } from '@/components/ModelGate';
import { StorageNotice } from '@/components/StorageNotice';
import { useAppNavigation, useStores } from '@/hooks';
import { SPACE } from '@/theme';
import { QuotaBanner } from './QuotaBanner';
import { TimelineEntry } from './TimelineEntry';
import { useToday } from './useToday';

const FIRST_SCREEN_ROW_COUNT = 4;

/** Returns `memos` with the first screen up to date, and the later rows one render behind. */
function useFirstScreenPriority(memos: readonly Memo[]): readonly Memo[] {
  const deferredMemos = useDeferredValue(memos);
  if (deferredMemos === memos) return memos;
  return [
    ...memos.slice(0, FIRST_SCREEN_ROW_COUNT),
    ...deferredMemos.slice(FIRST_SCREEN_ROW_COUNT, memos.length),
  ];
}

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
  const { library } = useStores();
  const rows = useFirstScreenPriority(memos);
  const today = useToday();
  const [memoToDelete, setMemoToDelete] = useState<Memo | null>(null);
  const closeDialog = () => setMemoToDelete(null);
  const openMemo = useCallback(
    ({ id, status }: Memo) => {
      // Storage reads the versions while the next screen mounts.
      void library.getState().openMemo(id);
      navigation.navigate(status === 'draft' ? 'Notes' : 'Memo', { memoId: id });
    },
    [library, navigation],
  );

  function renderEntry({ item: memo, index }: ListRenderItemInfo<Memo>) {
    const previousMemo = rows[index - 1];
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
        data={rows}
        // Keyed by index, so that a search updates the rows instead of mounting new gestures.
        keyExtractor={(_memo, index) => String(index)}
        renderItem={renderEntry}
        ListHeaderComponent={Notices}
        ListEmptyComponent={emptyView}
        initialNumToRender={FIRST_SCREEN_ROW_COUNT}
        maxToRenderPerBatch={FIRST_SCREEN_ROW_COUNT}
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
