import type { TextChange } from '@preread/core/diff';
import { Fragment } from 'react';
import { Text } from 'react-native';
import { AppText } from '@/components/common';
import { createThemedStyles, type TextVariant } from '@/theme';

function describeChange({ kind, text }: TextChange): string {
  return kind === 'unchanged' ? text : ` (${kind}: ${text.trim()})`;
}

interface ChangedTextProps {
  changes: readonly TextChange[];
  variant?: TextVariant;
  role?: 'heading';
}

/** Removed text is struck through and added text is underlined. A screen reader hears both named. */
export function ChangedText({ changes, ...textProps }: ChangedTextProps) {
  const changeStyles = useChangeStyles();
  return (
    <AppText {...textProps} aria-label={changes.map(describeChange).join('')}>
      {changes.map(({ kind, text }, index) => {
        const markedText = text.trimStart();
        const leadingSpace = text.slice(0, text.length - markedText.length);
        return (
          <Fragment key={index}>
            {leadingSpace}
            <Text style={changeStyles[kind]}>{markedText}</Text>
          </Fragment>
        );
      })}
    </AppText>
  );
}

export const useChangeStyles = createThemedStyles(({ hues: { red, green } }) => ({
  unchanged: {},
  removed: { color: red.text, backgroundColor: red.tint, textDecorationLine: 'line-through' },
  added: { color: green.text, backgroundColor: green.tint, textDecorationLine: 'underline' },
}));
