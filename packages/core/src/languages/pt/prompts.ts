import type { PromptText } from '../schema/prompts';

export const prompts: PromptText = {
  notesLabel: 'Notas',
  memoLabel: 'Memorando',
  answerLabel: 'Resposta',
  titleLabel: 'Título',
  titleHint: 'Uma linha que apresente a conclusão principal.',
  flagsLabel: 'Pontos pouco claros',
  flagsHint: 'Um por linha: palavras exatas das notas = por que não estão claras.',
  wordsLabel: 'palavras',
  languageRule: 'Escreva em português.',
  refusalPhrases: 'não posso,não consigo,desculpe,sinto muito,lamento,como modelo de linguagem',
  danglingWords: 'e ou mas porque que o os as de do da uma ao',
};
