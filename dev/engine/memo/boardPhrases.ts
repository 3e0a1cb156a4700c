import type { Language } from '@preread/core/records';

export type BoardPhrases = Record<'forDecision' | 'forInformation' | 'mainRisk', string>;

export const BOARD_PHRASES: Record<Language, BoardPhrases> = {
  en: { forDecision: 'For decision:', forInformation: 'For information:', mainRisk: 'Main risk:' },
  no: {
    forDecision: 'Til beslutning:',
    forInformation: 'Til orientering:',
    mainRisk: 'Største risiko:',
  },
  sv: { forDecision: 'För beslut:', forInformation: 'För kännedom:', mainRisk: 'Största risk:' },
  da: {
    forDecision: 'Til beslutning:',
    forInformation: 'Til orientering:',
    mainRisk: 'Største risiko:',
  },
  de: {
    forDecision: 'Zur Beschlussfassung:',
    forInformation: 'Zur Kenntnisnahme:',
    mainRisk: 'Hauptrisiko:',
  },
  fr: {
    forDecision: 'Pour décision :',
    forInformation: 'Pour information :',
    mainRisk: 'Risque principal :',
  },
  es: {
    forDecision: 'Para decisión:',
    forInformation: 'Para información:',
    mainRisk: 'Riesgo principal:',
  },
  it: {
    forDecision: 'Per delibera:',
    forInformation: 'Per informazione:',
    mainRisk: 'Rischio principale:',
  },
  nl: {
    forDecision: 'Ter besluitvorming:',
    forInformation: 'Ter kennisname:',
    mainRisk: 'Grootste risico:',
  },
  pt: {
    forDecision: 'Para deliberação:',
    forInformation: 'Para conhecimento:',
    mainRisk: 'Risco principal:',
  },
};
