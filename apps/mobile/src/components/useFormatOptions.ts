import { BUILTIN_FORMAT_KEYS, getFormatHeadings, getFormatName } from '@preread/core/formats';
import type { Heading } from '@preread/core/records';
import { useAppStore } from '@/hooks';
import { getFormatAppearance } from './formatAppearance';

function createOption(key: string, label: string, headings: readonly Heading[]) {
  const { icon, hue } = getFormatAppearance(key);
  return { key, label, icon, iconHue: hue, detail: headings.map(({ text }) => text).join(' · ') };
}

/** Row props for the built-in formats and for the custom templates. */
export function useFormatOptions() {
  const templates = useAppStore('templates', (state) => state.templates);
  const builtinOptions = BUILTIN_FORMAT_KEYS.map((key) =>
    createOption(key, getFormatName(key), getFormatHeadings(key, 'en')),
  );
  const customOptions = templates.map(({ id, name, headings }) => createOption(id, name, headings));
  return { builtinOptions, customOptions, formatOptions: [...customOptions, ...builtinOptions] };
}
