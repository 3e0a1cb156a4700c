import type { PromptText } from '../schema/prompts';

export const prompts: PromptText = {
  notesLabel: 'Anteckningar',
  memoLabel: 'PM',
  answerLabel: 'Svar',
  titleLabel: 'Rubrik',
  titleHint: 'En rad som anger den viktigaste slutsatsen.',
  flagsLabel: 'Oklara punkter',
  flagsHint: 'En per rad: exakta ord ur anteckningarna = varför de är oklara.',
  wordsLabel: 'ord',
  languageRule: 'Skriv på svenska.',
  refusalPhrases:
    'jag kan inte,jag kan tyvärr,kan jag inte,tyvärr kan jag,jag är ledsen,jag beklagar,som en språkmodell',
  danglingWords: 'och eller men eftersom att en',
};
