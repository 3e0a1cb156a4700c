import { inspectMemo } from '@preread/core/checks';
import type { Memo, MemoVersion } from '@preread/core/records';
import { useIsFocused } from '@react-navigation/native';
import { memo as memoize, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ScrollScreen } from '@/components/common';
import { StorageNotice } from '@/components/StorageNotice';
import { useOpenMemo } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { recheckVersion } from '@/stores';
import { SPACE } from '@/theme';
import { MemoFooter } from './actions/MemoFooter';
import { MemoEditor } from './editing/MemoEditor';
import { MemoReader } from './MemoReader';
import { PAGE_GUTTER } from './page/PageCard';

/** The first frame shows the stored flags, so long notes do not delay the opening of the memo. */
function useChecks(storedVersion: MemoVersion, notes: string) {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsFirstFrame(false));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return useMemo(() => {
    if (isFirstFrame) return { version: storedVersion, inspection: null };
    const version = recheckVersion(storedVersion, notes);
    return { version, inspection: inspectMemo(version, notes) };
  }, [isFirstFrame, storedVersion, notes]);
}

interface MemoViewProps {
  memo: Memo;
  storedVersion: MemoVersion;
}

const MemoView = memoize(function MemoView({ memo, storedVersion }: MemoViewProps) {
  const { notes, pendingEdit } = memo;
  const { version, inspection } = useChecks(storedVersion, notes);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  // A refusal and the notices about a new version stand above the memo.
  const scrollToTop = () => scrollRef.current?.scrollTo({ y: 0, animated: false });
  return (
    <ScrollScreen
      scrollRef={scrollRef}
      gutter={PAGE_GUTTER}
      footer={!pendingEdit && <MemoFooter version={version} onRefinementSettled={scrollToTop} />}
    >
      <StorageNotice />
      {pendingEdit ? (
        <MemoEditor version={version} notes={notes} pendingEdit={pendingEdit} />
      ) : (
        <MemoReader memo={memo} version={version} inspection={inspection} />
      )}
    </ScrollScreen>
  );
});

export function MemoScreen({ route }: ScreenProps<'Memo'>) {
  const { memo, version } = useOpenMemo(route.params.memoId);
  const isFocused = useIsFocused();
  // Frozen under the notes editor, where each keystroke would otherwise rerun the checks.
  const [visibleMemo, setVisibleMemo] = useState(memo);
  if (isFocused && memo !== visibleMemo) setVisibleMemo(memo);

  if (visibleMemo && version) return <MemoView memo={visibleMemo} storedVersion={version} />;
  return (
    <View style={styles.placeholder}>
      <StorageNotice />
    </View>
  );
}

const styles = StyleSheet.create({ placeholder: { padding: SPACE.md } });
