import type { PromptText } from '../schema/prompts';

export const prompts: PromptText = {
  notesLabel: 'Notizen',
  memoLabel: 'Memo',
  answerLabel: 'Antwort',
  titleLabel: 'Titel',
  titleHint: 'Eine Zeile, die das wichtigste Ergebnis nennt.',
  flagsLabel: 'Unklare Punkte',
  flagsHint: 'Einer pro Zeile: genaue Worte aus den Notizen = warum sie unklar sind.',
  wordsLabel: 'Wörter',
  languageRule: 'Schreibe auf Deutsch.',
  refusalPhrases:
    'ich kann nicht,ich kann dabei nicht,ich kann diese,ich kann leider,kann ich nicht,leider kann ich,es tut mir leid,tut mir leid,als Sprachmodell',
  danglingWords: 'und oder aber weil dass der die des dem den eine einer',
};
