import { LANGUAGE_PACKS } from '@preread/core/languages';
import { type Language, LANGUAGES } from '@preread/core/records';
import { OptionSheet, type OptionSheetProps } from './common';

export function getLanguageName(language: Language): string {
  return LANGUAGE_PACKS[language].englishName;
}

export function LanguageSheet(props: Omit<OptionSheetProps<Language>, 'options'>) {
  const options = LANGUAGES.map((key) => {
    const { englishName, nativeName } = LANGUAGE_PACKS[key];
    return { key, label: englishName, detail: nativeName === englishName ? undefined : nativeName };
  });
  return <OptionSheet {...props} options={options} />;
}
