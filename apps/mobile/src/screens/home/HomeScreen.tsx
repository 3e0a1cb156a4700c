import { useMemo, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, FixedScreen, IconButton } from '@/components/common';
import { HeaderActions } from '@/components/HeaderActions';
import { LayoutTemplate, Plus, Settings } from '@/components/icons';
import { useAppStore } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { EmptyTimeline } from './EmptyTimeline';
import { FormatChips } from './FormatChips';
import { SearchField } from './SearchField';
import { Timeline } from './Timeline';
import { useMemosWhileFocused } from './useMemosWhileFocused';

function Library() {
  const memos = useMemosWhileFocused();
  const searchMemos = useAppStore('library', (state) => state.searchMemos);
  const [query, setQuery] = useState('');
  const [formatKey, setFormatKey] = useState<string | null>(null);
  const matchingMemos = useMemo(() => {
    const foundMemos = query === '' ? memos : searchMemos(query);
    return formatKey === null
      ? foundMemos
      : foundMemos.filter((memo) => memo.formatKey === formatKey);
  }, [memos, searchMemos, query, formatKey]);
  const hasMemos = memos.length > 0;

  function clearFilters() {
    setQuery('');
    setFormatKey(null);
  }

  return (
    <>
      {hasMemos && <SearchField query={query} onChange={setQuery} />}
      {hasMemos && <FormatChips memos={memos} selectedKey={formatKey} onSelect={setFormatKey} />}
      <Timeline
        memos={matchingMemos}
        emptyView={<EmptyTimeline hasMemos={hasMemos} onClearFilters={clearFilters} />}
      />
    </>
  );
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const createDraft = useAppStore('library', (state) => state.createDraft);
  const isSearching = useKeyboardState((state) => state.isVisible);
  // A new memo resets the filters and the scroll position, which could otherwise hide it.
  const [newestDraftId, setNewestDraftId] = useState<string | null>(null);

  function startMemo() {
    const memoId = createDraft();
    setNewestDraftId(memoId);
    navigation.navigate('Notes', { memoId });
  }

  return (
    <FixedScreen
      footer={!isSearching && <Button icon={Plus} label="New memo" onPress={startMemo} />}
    >
      <HeaderActions>
        <IconButton
          icon={LayoutTemplate}
          accessibilityLabel="Templates"
          onPress={() => navigation.navigate('Templates')}
        />
        <IconButton
          icon={Settings}
          accessibilityLabel="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </HeaderActions>
      <Library key={newestDraftId} />
    </FixedScreen>
  );
}
