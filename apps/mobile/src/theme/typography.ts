import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const FONT = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = {
  display: { fontFamily: FONT.bold, fontSize: 48, lineHeight: 58, fontVariant: ['tabular-nums'] },
  title: { fontFamily: FONT.bold, fontSize: 22, lineHeight: 32 },
  heading: { fontFamily: FONT.semibold, fontSize: 18, lineHeight: 26 },
  headline: { fontFamily: FONT.semibold, fontSize: 17, lineHeight: 24 },
  row: { fontFamily: FONT.regular, fontSize: 17, lineHeight: 24 },
  cardTitle: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT.semibold, fontSize: 15, lineHeight: 21 },
  notice: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: FONT.semibold, fontSize: 13, lineHeight: 18 },
  hint: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 17 },
  tag: { fontFamily: FONT.medium, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
