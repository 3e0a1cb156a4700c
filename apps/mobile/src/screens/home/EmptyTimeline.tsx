import { Button, EmptyView } from '@/components/common';
import { FileText, Search } from '@/components/icons';
import { useAppStore } from '@/hooks';
import { selectIsReadOnly } from '@/stores';

export function EmptyTimeline({
  hasMemos,
  onClearFilters,
}: {
  hasMemos: boolean;
  onClearFilters(): void;
}) {
  const isFullyLoaded = useAppStore('library', (state) => state.isFullyLoaded);
  const isUnreadable = useAppStore('storageHealth', selectIsReadOnly);
  // An unreadable library is not an empty one, and the storage notice explains it.
  if (isUnreadable) return null;
  if (!hasMemos) {
    return (
      <EmptyView
        icon={FileText}
        title="No memos yet. Start with your notes."
        message="Paste or dictate them, and Preread writes a one-page memo. Nothing leaves this phone."
      />
    );
  }
  if (!isFullyLoaded)
    return (
      <EmptyView icon={Search} title="Searching" message="Older memos are still being read." />
    );
  return (
    <EmptyView icon={Search} title="No matching memos" message="Try other words or another format.">
      <Button variant="secondary" label="Show all memos" onPress={onClearFilters} />
    </EmptyView>
  );
}
