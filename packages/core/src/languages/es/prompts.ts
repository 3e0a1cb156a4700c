import type { PromptText } from '../schema/prompts';

export const prompts: PromptText = {
  notesLabel: 'Notas',
  memoLabel: 'Memorando',
  answerLabel: 'Respuesta',
  titleLabel: 'Título',
  titleHint: 'Una línea que exprese la conclusión principal.',
  flagsLabel: 'Puntos poco claros',
  flagsHint: 'Uno por línea: palabras exactas de las notas = por qué no están claras.',
  wordsLabel: 'palabras',
  languageRule: 'Escribe en español.',
  refusalPhrases: 'no puedo,lo siento,lamento,como modelo de lenguaje',
  danglingWords: 'y o pero porque que el la los las de del una al',
};
