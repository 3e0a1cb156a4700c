import type { PromptText } from '../schema/prompts';

export const prompts: PromptText = {
  notesLabel: 'Appunti',
  memoLabel: 'Memo',
  answerLabel: 'Risposta',
  titleLabel: 'Titolo',
  titleHint: 'Una riga che esprime la conclusione principale.',
  flagsLabel: 'Punti poco chiari',
  flagsHint: 'Uno per riga: parole esatte degli appunti = perché non sono chiare.',
  wordsLabel: 'parole',
  languageRule: 'Scrivi in italiano.',
  refusalPhrases: 'non posso,mi dispiace,sono spiacente,non sono in grado,come modello linguistico',
  danglingWords: 'e o ma che il lo la gli le di del della una',
};
