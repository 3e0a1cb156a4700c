import { findFigures } from '../figures';
import { getKeywords, type NotesAnalysis } from '../notes';
import type { Language } from '../records';
import { foldText } from '../text';
import { getStems, splitClauses } from './clauses';
import { getSimilarity, hasStem } from './overlap';
import { findQuote } from './passages';
import { findLinesWithStem } from './sources';

/** A piece of text and the sentence that says something about it. */
export interface Claim {
  text: string;
  sentence: string;
  textOffset?: number;
}

const MIN_SIMILARITY = 0.6;
const MIN_ANCHORED_SIMILARITY = 0.45;

export function isWholeSentence({ text, sentence }: Claim): boolean {
  // A quoted sentence lacks its full stop.
  return text.length >= sentence.length - 1;
}

/** What `claim.text` is said of: the words around it, up to the neighbouring figures. */
function getClaimStems(claim: Claim, languages: readonly Language[]): string[] {
  const { text, sentence, textOffset = sentence.indexOf(text) } = claim;
  if (isWholeSentence(claim)) return [...new Set(getKeywords(sentence, languages))];
  const textEnd = textOffset + text.length;
  const figures = findFigures(sentence, [...languages].reverse());
  const clauses = splitClauses(
    { text: sentence, start: 0, end: sentence.length },
    figures,
    languages,
  );
  const keywords = clauses.findLast(({ start }) => start <= textOffset)?.keywords ?? [];
  const previousEnd = figures.findLast(({ end }) => end <= textOffset)?.end ?? 0;
  const nextStart = figures.find(({ start }) => start >= textEnd)?.start ?? Infinity;
  const before = keywords.filter(({ start }) => previousEnd <= start && start < textOffset);
  const after = keywords.filter(({ start }) => textEnd <= start && start < nextStart);
  // In "churn was 12% and margin was 9%", "margin" belongs to the next figure.
  const nearby = before.length > 0 && nextStart < Infinity ? before : [...before, ...after];
  if (nearby.length > 0) return getStems(nearby);
  const allKeywords = clauses.flatMap((clause) => clause.keywords);
  return getStems(allKeywords.filter(({ start }) => start < textOffset || start >= textEnd));
}

/** Whether two claims are about the same thing, although a refinement reworded one. */
export function hasSameSubject(left: Claim, right: Claim, analysis: NotesAnalysis): boolean {
  const leftStems = getClaimStems(left, analysis.languages);
  const rightStems = getClaimStems(right, analysis.languages);
  if (leftStems.length + rightStems.length === 0) return left.sentence === right.sentence;
  const similarity = getSimilarity(leftStems, rightStems);
  // A rewording changes the model's own words, and keeps those that came from the notes.
  const isInNotes = (stem: string) => findLinesWithStem(stem, analysis).length > 0;
  const [leftAnchors, rightAnchors] = [leftStems.filter(isInNotes), rightStems.filter(isInNotes)];
  if (getSimilarity(leftAnchors, rightAnchors) === 1) return similarity >= MIN_ANCHORED_SIMILARITY;
  const isAnchorReplaced =
    leftAnchors.some((stem) => !hasStem(rightStems, stem)) &&
    rightAnchors.some((stem) => !hasStem(leftStems, stem));
  return !isAnchorReplaced && similarity >= MIN_SIMILARITY;
}

/** Whether `text` holds `part`, or holds in any spelling the one figure that `part` is. */
export function containsValue(text: string, part: string, language: Language): boolean {
  const [figure] = findFigures(part, [language]);
  if (figure?.text !== part) return findQuote(foldText(text), foldText(part)) !== undefined;
  return findFigures(text, [language]).some(({ key }) => key === figure.key);
}
