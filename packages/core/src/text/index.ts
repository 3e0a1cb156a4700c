export { formatCount, formatQuantity } from './countLabels';
export { countWords } from './countWords';
export { collapseSpaces, foldText } from './foldText';
export { splitSentences } from './splitSentences';
export type { TextSpan } from './textSpan';
