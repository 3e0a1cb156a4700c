import type { Flag } from '@preread/core/records';
import type { TextSpan } from '@preread/core/text';
import { Text } from 'react-native';
import { createThemedStyles, FONT } from '@/theme';
import { splitAtMarks, type TextMark } from './textSegments';

interface MarkedTextProps {
  span: TextSpan;
  marks: readonly TextMark[];
  onOpenFlag?(flag: Flag): void;
}

/** Inline text with bold figures and highlighted flags. Render it inside `AppText`. */
export function MarkedText({ span, marks, onOpenFlag }: MarkedTextProps) {
  const styles = useStyles();
  return splitAtMarks(span, marks).map(({ text, isFigure, flag }, index) => {
    if (!isFigure && !flag) return text;
    return (
      <Text
        key={index}
        accessibilityRole="text"
        onPress={flag && onOpenFlag ? () => onOpenFlag(flag) : undefined}
        style={[isFigure && styles.figure, flag && styles.flag]}
      >
        {text}
      </Text>
    );
  });
}

const useStyles = createThemedStyles((palette) => ({
  figure: { fontFamily: FONT.semibold },
  flag: {
    color: palette.hues.orange.text,
    backgroundColor: palette.hues.orange.tint,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
}));
