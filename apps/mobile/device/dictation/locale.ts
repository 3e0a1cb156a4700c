import { resolveWithin } from '../timing';
import type { DictationHost } from './recognizer';

const LOOKUP_TIMEOUT_MS = 3000;

function getLanguageCode(locale: string): string {
  return locale.replace(/[-_].*/, '').replace(/^no$/, 'nb');
}

/**
 * Finds an installed variant of `requestedLocale`, preferring the phone's region, so that a
 * British phone dictates English with en-GB. Resolves to null when the language is not installed.
 */
export async function findInstalledLocale(
  { recognizer, regionCode }: DictationHost,
  requestedLocale: string,
): Promise<string | null> {
  const support = await resolveWithin(recognizer.getSupportedLocales({}), LOOKUP_TIMEOUT_MS);
  // Android's lookup can hang or fail. The recognizer then rejects a missing locale itself.
  if (support === null) return requestedLocale;

  const languageCode = getLanguageCode(requestedLocale);
  const variants = support.installedLocales.filter(
    (locale) => getLanguageCode(locale) === languageCode,
  );
  const preferredLocales = [`${languageCode}-${regionCode}`, requestedLocale];
  return preferredLocales.find((locale) => variants.includes(locale)) ?? variants[0] ?? null;
}
