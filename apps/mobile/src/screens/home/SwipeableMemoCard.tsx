import type { Memo } from '@preread/core/records';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Button } from '@/components/common';
import { SPACE } from '@/theme';
import { MemoCard } from './MemoCard';

interface SwipeableMemoCardProps {
  memo: Memo;
  onOpen(memo: Memo): void;
  onDelete(memo: Memo): void;
}

export function SwipeableMemoCard({ memo, onOpen, onDelete }: SwipeableMemoCardProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  // A drag also fires the card's press, which must not open the memo.
  const [swipedMemoId, setSwipedMemoId] = useState<string | null>(null);
  const isSwiped = swipedMemoId === memo.id;

  // The timeline reuses this row for other memos.
  useEffect(() => {
    if (swipedMemoId !== null && !isSwiped) swipeable.current?.close();
  }, [swipedMemoId, isSwiped]);

  function requestDelete() {
    swipeable.current?.close();
    onDelete(memo);
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwipedMemoId(memo.id)}
      onSwipeableClose={() => setSwipedMemoId(null)}
      renderRightActions={() => (
        <View style={styles.action}>
          {isSwiped && (
            <Button
              variant="destructive"
              label="Delete"
              onPress={requestDelete}
              style={styles.button}
            />
          )}
        </View>
      )}
    >
      <MemoCard
        memo={memo}
        onOpen={() => !isSwiped && onOpen(memo)}
        onDelete={() => !isSwiped && onDelete(memo)}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 112, paddingLeft: SPACE.sm },
  button: { flex: 1, paddingHorizontal: 0 },
});
