export type Hue = 'blue' | 'red' | 'green' | 'orange' | 'purple' | 'yellow' | 'grey';
export type ColorScheme = 'light' | 'dark';

export interface Palette {
  page: string;
  card: string;
  fill: string;
  hairline: string;
  outline: string;
  text: string;
  primaryButton: string;
  destructiveButton: string;
  buttonText: string;
  scrim: string;
  hues: Record<Hue, { text: string; tint: string }>;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    page: '#F2F2F7',
    card: '#FFFFFF',
    fill: '#E5E5EA',
    hairline: '#C6C6C8',
    outline: '#8A8A8E',
    text: '#000000',
    primaryButton: '#0168DB',
    destructiveButton: '#DA060A',
    buttonText: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.4)',
    hues: {
      blue: { text: '#0168DB', tint: '#E7F2FF' },
      red: { text: '#DA060A', tint: '#FFEDEC' },
      green: { text: '#037F2F', tint: '#ECFAEF' },
      orange: { text: '#A25C00', tint: '#FFF5E7' },
      purple: { text: '#9E40CC', tint: '#F7EFFC' },
      yellow: { text: '#866A01', tint: '#FFFAE7' },
      grey: { text: '#66666B', tint: '#E5E5EA' },
    },
  },
  dark: {
    page: '#000000',
    card: '#1C1C1E',
    fill: '#2C2C2E',
    hairline: '#38383A',
    outline: '#6A6A6C',
    text: '#FFFFFF',
    primaryButton: '#0173E2',
    destructiveButton: '#E3231F',
    buttonText: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.6)',
    hues: {
      blue: { text: '#3A93FF', tint: '#192C40' },
      red: { text: '#FF574A', tint: '#3E2222' },
      green: { text: '#30D158', tint: '#1F3727' },
      orange: { text: '#FF9F0A', tint: '#3E301B' },
      purple: { text: '#CA66FD', tint: '#34253E' },
      yellow: { text: '#FFD60A', tint: '#3E381B' },
      grey: { text: '#A0A0A5', tint: '#2C2C2E' },
    },
  },
};
