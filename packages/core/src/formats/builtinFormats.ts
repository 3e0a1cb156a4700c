import { LANGUAGE_PACKS } from '../languages';
import { type Heading, type Language, LANGUAGES } from '../records';
import { BUILTIN_FORMAT_KEYS, type BuiltinFormatKey, FORMAT_DEFINITIONS } from './definitions';

export function isBuiltinFormatKey(key: string): key is BuiltinFormatKey {
  return BUILTIN_FORMAT_KEYS.some((builtinKey) => builtinKey === key);
}

/** The English name that the interface shows. */
export function getFormatName(key: BuiltinFormatKey): string {
  return FORMAT_DEFINITIONS[key].name;
}

export function getFormatHeadings(key: BuiltinFormatKey, language: Language): Heading[] {
  return LANGUAGE_PACKS[language].formats.sections[key].map(([text, hint]) => ({ text, hint }));
}

export function getUncoveredSectionText(language: Language): string {
  return LANGUAGE_PACKS[language].formats.uncoveredSection;
}

/** True for the short line that stands in a section with no text, in any language. */
export function isUncoveredSection(body: string): boolean {
  const trimmedBody = body.trim();
  return LANGUAGES.some((language) => {
    const { uncoveredSection, omittedSection } = LANGUAGE_PACKS[language].formats;
    return trimmedBody === uncoveredSection || trimmedBody === omittedSection;
  });
}
