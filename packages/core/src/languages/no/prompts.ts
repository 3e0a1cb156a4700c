import type { PromptText } from '../schema/prompts';

export const prompts: PromptText = {
  notesLabel: 'Notater',
  memoLabel: 'Notat',
  answerLabel: 'Svar',
  titleLabel: 'Tittel',
  titleHint: 'Én linje som sier hovedfunnet.',
  flagsLabel: 'Uklare punkter',
  flagsHint: 'Ett per linje: nøyaktige ord fra notatene = hvorfor de er uklare.',
  wordsLabel: 'ord',
  languageRule: 'Skriv på norsk bokmål.',
  refusalPhrases:
    'jeg kan ikke,jeg kan dessverre,kan jeg ikke,beklager,jeg beklager,som en språkmodell',
  danglingWords: 'og eller men fordi enn en et å',
};
