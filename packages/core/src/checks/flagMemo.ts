import { analyzeNotes, type CueKind, type NotesAnalysis } from '../notes';
import type { CheckedMemo, Flag } from '../records';
import { countWords } from '../text';
import { findFigureFlags } from './figureFlags';
import { findMeaningFlag } from './meaningFlags';
import { locateModelFlags } from './modelFlags';
import { createNameCheck } from './nameFlags';
import { findOwnerFlag } from './ownerFlags';
import { getPassages } from './passages';
import { readMemo, type Draft, type MemoSentence } from './readMemo';
import { applyCorrections, findRemovedClaimFlag, isFlagResolved } from './resolutions';

/** A sentence's own cues and those of a follow-up such as "This figure is unaudited." */
function getQualifyingCues(sentence: MemoSentence, next?: MemoSentence): ReadonlySet<CueKind> {
  const isFollowUp =
    next?.sectionIndex === sentence.sectionIndex &&
    next.figures.length === 0 &&
    next.sources.every((line) => sentence.sources.includes(line));
  return isFollowUp ? new Set([...sentence.cues, ...next.cues]) : sentence.cues;
}

function findRuleFlags(
  sentences: readonly MemoSentence[],
  draft: Draft,
  analysis: NotesAnalysis,
): Flag[] {
  const findNameFlags = createNameCheck(draft, analysis);
  return sentences.flatMap((sentence, index) => {
    const isTitle = sentence.sectionIndex === null;
    // A title has no room for qualifiers, so those in the body count for it.
    const cues = isTitle
      ? new Set(sentences.flatMap((other) => [...other.cues]))
      : getQualifyingCues(sentence, sentences[index + 1]);
    const flags = [...findFigureFlags(sentence, cues, analysis), ...findNameFlags(sentence)];
    const sentenceFlag = isTitle
      ? undefined
      : (findOwnerFlag(sentence, analysis) ?? findMeaningFlag(sentence, cues, analysis));
    const hasDoubtedFigure = sentence.figures.some(
      ({ verdict, span }) =>
        verdict === 'found' && flags.some(({ location }) => location?.start === span.start),
    );
    if (sentenceFlag && !hasDoubtedFigure) flags.push(sentenceFlag);
    return flags.length > 0 ? flags : (findRemovedClaimFlag(sentence, draft, analysis) ?? []);
  });
}

/** Computes the open flags and word count. `canRewrite` lets the guard restore spellings. */
export function flagMemo(
  draft: Draft,
  modelFlags: readonly Flag[],
  notes: string,
  options = { canRewrite: false },
): CheckedMemo {
  const { language, resolutions, authoredSentences } = draft;
  const analysis = analyzeNotes(notes, language);
  const { content, sentences } = readMemo(draft, analysis, options);
  const guardedDraft = { ...content, language, resolutions, authoredSentences };
  const ruleFlags = findRuleFlags(sentences, guardedDraft, analysis);
  const flags = [...ruleFlags, ...locateModelFlags(modelFlags, ruleFlags, guardedDraft, notes)];
  return {
    ...guardedDraft,
    flags: flags.filter((flag) => !isFlagResolved(flag, guardedDraft, analysis)),
    wordCount: getPassages(content).reduce((sum, { text }) => sum + countWords(text), 0),
  };
}

export function getModelFlags({ flags }: CheckedMemo): Flag[] {
  return flags.filter(({ isFromModel }) => isFromModel);
}

/** Corrects each flagged claim that the author has corrected before. */
export function repeatCorrections(memo: CheckedMemo, notes: string): CheckedMemo {
  const content = applyCorrections(memo, analyzeNotes(notes, memo.language));
  return content === memo ? memo : flagMemo({ ...memo, ...content }, getModelFlags(memo), notes);
}
