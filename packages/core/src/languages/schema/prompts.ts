export interface PromptText {
  notesLabel: string;
  memoLabel: string;
  answerLabel: string;
  titleLabel: string;
  titleHint: string;
  flagsLabel: string;
  flagsHint: string;
  /** The unit of a slot's word limit. */
  wordsLabel: string;
  /** The last line of every prompt. */
  languageRule: string;
  /** Comma-separated phrases with which a model declines a request. */
  refusalPhrases: string;
  /** Space-separated words that cannot end a sentence. */
  danglingWords: string;
}
