import { useEffect, useState } from 'react';
import { AppText } from '@/components/common';

const TICK_INTERVAL_MS = 250;

export function ElapsedTime({ isRunning }: { isRunning: boolean }) {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    let previousTickTime = Date.now();
    const intervalId = setInterval(() => {
      const tickMs = Date.now() - previousTickTime;
      previousTickTime += tickMs;
      setElapsedMs((previousMs) => previousMs + tickMs);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  const seconds = Math.floor(elapsedMs / 1000);
  return (
    <AppText role="timer" variant="display" isCentered allowFontScaling={false}>
      {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
    </AppText>
  );
}
