import * as v from 'valibot';

export const LANGUAGES = ['en', 'no', 'sv', 'da', 'de', 'fr', 'es', 'it', 'nl', 'pt'] as const;
export const LanguageSchema = v.picklist(LANGUAGES);
export type Language = v.InferOutput<typeof LanguageSchema>;
