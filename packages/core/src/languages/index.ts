import type { Language } from '../records';
import { da } from './da';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { nl } from './nl';
import { no } from './no';
import { pt } from './pt';
import { sv } from './sv';
import type { LanguagePack } from './schema/languagePack';

export const LANGUAGE_PACKS: Record<Language, LanguagePack> = {
  en,
  no,
  sv,
  da,
  de,
  fr,
  es,
  it,
  nl,
  pt,
};
