import type { Language } from '@preread/core/records';

export type LeadIn = 'forDecision' | 'forInformation' | 'mainRisk';

interface BoardPhrases extends Record<LeadIn, string> {
  /** A pattern for the first words that a terse sentence can do without. */
  optionalOpeners: string;
}

export const BOARD_PHRASES: Record<Language, BoardPhrases> = {
  en: {
    forDecision: 'For decision:',
    forInformation: 'For information:',
    mainRisk: 'Main risk:',
    optionalOpeners: 'The|Our|We(?= \\w+ed )',
  },
  no: {
    forDecision: 'Til beslutning:',
    forInformation: 'Til orientering:',
    mainRisk: 'Største risiko:',
    optionalOpeners: 'En|Et|Vi',
  },
  sv: {
    forDecision: 'För beslut:',
    forInformation: 'För kännedom:',
    mainRisk: 'Största risk:',
    optionalOpeners: 'En|Ett|Vi',
  },
  da: {
    forDecision: 'Til beslutning:',
    forInformation: 'Til orientering:',
    mainRisk: 'Største risiko:',
    optionalOpeners: 'En|Et|Vi',
  },
  de: {
    forDecision: 'Zur Beschlussfassung:',
    forInformation: 'Zur Kenntnisnahme:',
    mainRisk: 'Hauptrisiko:',
    optionalOpeners: 'Der|Die|Das',
  },
  fr: {
    forDecision: 'Pour décision :',
    forInformation: 'Pour information :',
    mainRisk: 'Risque principal :',
    optionalOpeners: 'Le|La|Les',
  },
  es: {
    forDecision: 'Para decisión:',
    forInformation: 'Para información:',
    mainRisk: 'Riesgo principal:',
    optionalOpeners: 'El|La|Los|Las',
  },
  it: {
    forDecision: 'Per delibera:',
    forInformation: 'Per informazione:',
    mainRisk: 'Rischio principale:',
    optionalOpeners: 'Il|La|Gli|Le',
  },
  nl: {
    forDecision: 'Ter besluitvorming:',
    forInformation: 'Ter kennisname:',
    mainRisk: 'Grootste risico:',
    optionalOpeners: 'De|Het(?! is)',
  },
  pt: {
    forDecision: 'Para deliberação:',
    forInformation: 'Para conhecimento:',
    mainRisk: 'Risco principal:',
    optionalOpeners: 'O|A|Os|As',
  },
};
