import type { PromptText } from '../schema/prompts';

export const prompts: PromptText = {
  notesLabel: 'Noter',
  memoLabel: 'Notat',
  answerLabel: 'Svar',
  titleLabel: 'Titel',
  titleHint: 'Én linje, der angiver hovedkonklusionen.',
  flagsLabel: 'Uklare punkter',
  flagsHint: 'Ét pr. linje: præcise ord fra noterne = hvorfor de er uklare.',
  wordsLabel: 'ord',
  languageRule: 'Skriv på dansk.',
  refusalPhrases:
    'jeg kan ikke,jeg kan desværre,kan jeg ikke,beklager,jeg beklager,som en sprogmodel',
  danglingWords: 'og eller men fordi end en et at',
};
