import { type BuiltinFormatKey, isBuiltinFormatKey } from '@preread/core/formats';
import type { Hue } from '@/theme';
import {
  CalendarDays,
  type Icon,
  Landmark,
  LayoutTemplate,
  Scale,
  Siren,
  TrendingUp,
  Users,
} from './icons';

interface FormatAppearance {
  icon: Icon;
  hue: Hue;
}

const BUILTIN_APPEARANCES: Record<BuiltinFormatKey, FormatAppearance> = {
  'board-update': { icon: Landmark, hue: 'blue' },
  'executive-weekly': { icon: CalendarDays, hue: 'green' },
  'investor-memo': { icon: TrendingUp, hue: 'purple' },
  'war-room-brief': { icon: Siren, hue: 'red' },
  'one-to-one': { icon: Users, hue: 'yellow' },
  'decision-brief': { icon: Scale, hue: 'orange' },
};

export function getFormatAppearance(formatKey: string): FormatAppearance {
  return isBuiltinFormatKey(formatKey)
    ? BUILTIN_APPEARANCES[formatKey]
    : { icon: LayoutTemplate, hue: 'grey' };
}
