import { findFigures } from '../figures';
import { getKeywords, type NotesAnalysis } from '../notes';
import type { CheckedMemo, Flag, FlagResolution, Language, MemoContent } from '../records';
import { splitSentences } from '../text';
import { containsValue, hasSameSubject, isWholeSentence, type Claim } from './claims';
import { getCoverage, hasStem } from './overlap';
import { findQuote, getPassages, replaceAt } from './passages';
import { createFlag, type Draft, type MemoSentence } from './readMemo';
import { FLAG_REASONS } from './reasons';

/** The flagged text in its sentence. A flag that quotes the notes is its own sentence. */
export function getFlagClaim({ text, location }: Flag, content: MemoContent): Required<Claim> {
  const passage = getPassages(content).find(
    (other) => other.sectionIndex === location?.sectionIndex,
  );
  const start = location?.start ?? 0;
  const sentence = splitSentences(passage?.text ?? '').find(({ end }) => start < end);
  return { text, sentence: sentence?.text ?? text, textOffset: start - (sentence?.start ?? start) };
}

function isSameClaim(earlier: Claim, claim: Claim, language: Language, analysis: NotesAnalysis) {
  const hasSameText =
    (isWholeSentence(earlier) && isWholeSentence(claim)) ||
    (containsValue(earlier.text, claim.text, language) &&
      containsValue(claim.text, earlier.text, language));
  return hasSameText && hasSameSubject(earlier, claim, analysis);
}

/** Whether `claim` repeats what the author typed as a correction. */
function repeatsCorrection(
  resolution: FlagResolution,
  claim: Claim,
  language: Language,
  analysis: NotesAnalysis,
): boolean {
  const { text, correction, textOffset = resolution.sentence.indexOf(text) } = resolution;
  if (correction === null) return false;
  const sentence =
    resolution.sentence.slice(0, textOffset) +
    correction +
    resolution.sentence.slice(textOffset + text.length);
  if (isWholeSentence(claim)) {
    const getStems = (source: string) => getKeywords(source, analysis.languages);
    const addedStems = getStems(correction).filter((stem) => !hasStem(getStems(text), stem));
    return (
      isWholeSentence(resolution) &&
      (sentence.includes(claim.sentence) ||
        (getCoverage(addedStems, getStems(claim.sentence)) > 0 &&
          hasSameSubject({ text: sentence, sentence }, claim, analysis)))
    );
  }
  if (!containsValue(correction, claim.text, language)) return false;
  const span = findQuote(correction, claim.text) ?? { text: correction, start: 0 };
  const corrected = { text: span.text, sentence, textOffset: textOffset + span.start };
  return hasSameSubject(corrected, claim, analysis);
}

/** Whether the author has confirmed the flagged claim, or typed it as a correction. */
export function isFlagResolved(flag: Flag, draft: Draft, analysis: NotesAnalysis): boolean {
  if (draft.resolutions.length === 0) return false;
  const claim = getFlagClaim(flag, draft);
  return draft.resolutions.some((resolution) => {
    if (resolution.action !== 'confirm') {
      return repeatsCorrection(resolution, claim, draft.language, analysis);
    }
    // The model words its reason differently each time.
    const hasSameReason = flag.isFromModel || resolution.reason === flag.reason;
    return hasSameReason && isSameClaim(resolution, claim, draft.language, analysis);
  });
}

/** Applies earlier corrections to the open flags of `memo`. Returns `memo` when none applies. */
export function applyCorrections(memo: CheckedMemo, analysis: NotesAnalysis): MemoContent {
  if (memo.resolutions.length === 0) return memo;
  let content: MemoContent = memo;
  const editStarts = new Map<number | null, number>();
  const getStart = ({ location }: Flag) => location?.start ?? 0;
  // Last first, so that the offsets of the remaining flags stay valid.
  for (const flag of [...memo.flags].sort((left, right) => getStart(right) - getStart(left))) {
    const { location } = flag;
    if (!location || location.end > (editStarts.get(location.sectionIndex) ?? Infinity)) continue;
    const claim = getFlagClaim(flag, memo);
    const resolution = memo.resolutions.findLast(
      (earlier) =>
        earlier.correction !== null && isSameClaim(earlier, claim, memo.language, analysis),
    );
    if (!resolution?.correction || memo.authoredSentences.includes(claim.sentence)) continue;
    const wouldLoseFigure = findFigures(flag.text, [memo.language]).some(
      ({ text }) => !containsValue(resolution.text, text, memo.language),
    );
    if (wouldLoseFigure) continue;
    content = replaceAt(content, location, resolution.correction);
    editStarts.set(location.sectionIndex, location.start);
  }
  return content;
}

/** Flags a sentence that brings back a claim that the author removed. */
export function findRemovedClaimFlag(
  sentence: MemoSentence,
  draft: Draft,
  analysis: NotesAnalysis,
): Flag | undefined {
  const wasRemoved = draft.resolutions.some((resolution) => {
    if (resolution.action !== 'remove' || sentence.isAuthored) return false;
    const text = isWholeSentence(resolution)
      ? sentence.text
      : findQuote(sentence.text, resolution.text)?.text;
    return text && hasSameSubject(resolution, { text, sentence: sentence.text }, analysis);
  });
  return wasRemoved ? createFlag(sentence, FLAG_REASONS.removed) : undefined;
}
