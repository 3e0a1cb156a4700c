import type { PromptText } from '../schema/prompts';

export const prompts: PromptText = {
  notesLabel: 'Notes',
  memoLabel: 'Memo',
  answerLabel: 'Answer',
  titleLabel: 'Title',
  titleHint: 'One line that states the main finding.',
  flagsLabel: 'Unclear points',
  flagsHint: 'One per line: exact words from the notes = why they are unclear.',
  wordsLabel: 'words',
  languageRule: 'Write in English.',
  refusalPhrases:
    "I can't,I cannot,I can not,I'm sorry,I am sorry,I apologize,I'm unable,I am unable,I'm not able,I am not able,I won't,as an AI,as a language model",
  danglingWords: 'the a an and or but of because than whose their its our',
};
