import { useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, type Hue, TEXT_STYLES, type TextVariant, usePalette } from '@/theme';
import { IsInBarContext } from './Bar';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  hue?: Hue;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', hue, isCentered, style, ...textProps }: AppTextProps) {
  const palette = usePalette();
  const isInBar = useContext(IsInBarContext);
  const color = hue ? palette.hues[hue].text : palette.text;
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={isInBar ? BAR_FONT_SCALE_LIMIT : textProps.maxFontSizeMultiplier}
      style={[TEXT_STYLES[variant], { color }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
