import type { Memo } from '@preread/core/records';
import { useCallback, useEffect, useRef, useState } from 'react';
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
  const [isSwiped, setIsSwiped] = useState(false);
  // Swipeable rebuilds its gestures when either callback changes.
  const handleDragStart = useCallback(() => setIsSwiped(true), []);
  const handleClose = useCallback(() => setIsSwiped(false), []);

  // Closes an open row when the timeline reuses it for another memo.
  useEffect(() => {
    const openRow = isSwiped ? swipeable.current : null;
    return () => openRow?.close();
  }, [isSwiped, memo.id]);

  function requestDelete() {
    swipeable.current?.close();
    onDelete(memo);
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableClose={handleClose}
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
