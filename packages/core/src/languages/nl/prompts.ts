import type { PromptText } from '../schema/prompts';

export const prompts: PromptText = {
  notesLabel: 'Notities',
  memoLabel: 'Memo',
  answerLabel: 'Antwoord',
  titleLabel: 'Titel',
  titleHint: 'Eén regel met de belangrijkste conclusie.',
  flagsLabel: 'Onduidelijke punten',
  flagsHint: 'Eén per regel: exacte woorden uit de notities = waarom ze onduidelijk zijn.',
  wordsLabel: 'woorden',
  languageRule: 'Schrijf in het Nederlands.',
  refusalPhrases:
    'ik kan niet,ik kan geen,ik kan hier niet,ik kan je niet,kan ik niet,het spijt me,als taalmodel',
  danglingWords: 'en of maar omdat de een',
};
