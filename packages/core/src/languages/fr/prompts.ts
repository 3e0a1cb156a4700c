import type { PromptText } from '../schema/prompts';

export const prompts: PromptText = {
  notesLabel: 'Notes',
  memoLabel: 'Mémo',
  answerLabel: 'Réponse',
  titleLabel: 'Titre',
  titleHint: 'Une ligne qui énonce le principal constat.',
  flagsLabel: 'Points à clarifier',
  flagsHint: 'Un par ligne : mots exacts des notes = pourquoi ils sont ambigus.',
  wordsLabel: 'mots',
  languageRule: 'Écris en français.',
  refusalPhrases:
    'je ne peux pas,je suis désolé,désolé,je ne suis pas en mesure,en tant que modèle',
  danglingWords: 'et ou mais que le la les des du de une au aux parce',
};
