import { LANGUAGE_PACKS } from '@preread/core/languages';
import { type Language, LANGUAGES } from '@preread/core/records';

export function getLanguageName(language: Language): string {
  return LANGUAGE_PACKS[language].englishName;
}

export function getLanguageOptions() {
  return LANGUAGES.map((key) => {
    const { englishName, nativeName } = LANGUAGE_PACKS[key];
    return { key, label: englishName, detail: nativeName === englishName ? undefined : nativeName };
  });
}
