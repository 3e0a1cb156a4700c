import { useState } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, RADIUS, SPACE } from '@/theme';
import { AppText } from './AppText';
import { BareInput, type BareInputProps } from './BareInput';

interface TextFieldProps extends Omit<BareInputProps, 'onFocus'> {
  label: string;
  hint?: string;
  error?: string | null;
}

export function TextField({ label, hint, error, style, onBlur, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="label" hue="grey">
        {label}
      </AppText>
      <BareInput
        accessibilityLabel={label}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.well, isFocused && styles.focused, Boolean(error) && styles.invalid, style]}
      />
      {error ? (
        <AppText role="alert" variant="hint" hue="red">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="hint" hue="grey">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: SPACE.xs },
  well: {
    paddingHorizontal: SPACE.row,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.field,
    backgroundColor: palette.page,
  },
  focused: {
    borderColor: palette.hues.blue.text,
    outlineColor: palette.hues.blue.text,
    outlineWidth: 1,
  },
  invalid: { borderColor: palette.hues.red.text, outlineColor: palette.hues.red.text },
}));
