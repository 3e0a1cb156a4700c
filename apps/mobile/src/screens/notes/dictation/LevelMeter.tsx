import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '@/hooks';
import { createThemedStyles } from '@/theme';

const BAR_COUNT = 36;
const BAR_WIDTH = 4;
const METER_HEIGHT = 40;

/** The microphone's recent levels, newest at the right. */
export function LevelMeter() {
  const styles = useStyles();
  const { dictation } = useServices();
  const [levels, setLevels] = useState(() => Array<number>(BAR_COUNT).fill(0));
  useEffect(
    () =>
      dictation.subscribe((event) => {
        if (event.type === 'level')
          setLevels((previousLevels) => [...previousLevels.slice(1), event.level]);
      }),
    [dictation],
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((levels.at(-1) ?? 0) * 100)}
      style={styles.meter}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { height: Math.max(BAR_WIDTH, level * METER_HEIGHT) }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  meter: {
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2, backgroundColor: palette.hues.blue.text },
}));
