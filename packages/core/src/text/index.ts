export { countWords } from './countWords';
export { foldText } from './foldText';
export { splitSentences } from './splitSentences';
export type { TextSpan } from './textSpan';
