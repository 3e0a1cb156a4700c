import { type Ref, useContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  ColorSchemeContext,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  TEXT_STYLES,
  usePalette,
} from '@/theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input with no label or border. */
export function BareInput({ style, ...inputProps }: BareInputProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      keyboardAppearance={useContext(ColorSchemeContext)}
      placeholderTextColor={palette.hues.grey.text}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    color: palette.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    // The caret shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // iOS misaligns a single-line input that has a line height.
  multiline: { lineHeight: TEXT_STYLES.body.lineHeight, textAlignVertical: 'top' },
}));
