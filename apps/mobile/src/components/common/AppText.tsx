import { Text, type TextProps } from 'react-native';
import { type Hue, TEXT_STYLES, type TextVariant, usePalette } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  hue?: Hue;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', hue, isCentered, style, ...textProps }: AppTextProps) {
  const palette = usePalette();
  const color = hue ? palette.hues[hue].text : palette.text;
  return (
    <Text
      {...textProps}
      style={[TEXT_STYLES[variant], { color }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
