import { analyzeNotes, type CueKind, type NotesAnalysis } from '../notes';
import type { CheckedMemo, Flag } from '../records';
import { countWords } from '../text';
import { findFigureFlags, findOmittedCaveatFlags } from './figureFlags';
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

function findRuleFlags(draft: Draft, analysis: NotesAnalysis): Flag[] {
  const sentences = readMemo(draft, analysis);
  const findNameFlags = createNameCheck(draft, analysis);
  const sentenceFlags = sentences.flatMap((sentence, index) => {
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
    const isDuplicate = flags.some(({ text }) => text.includes(sentenceFlag?.text ?? ''));
    if (sentenceFlag && !hasDoubtedFigure && !isDuplicate) flags.push(sentenceFlag);
    return flags.length > 0 ? flags : (findRemovedClaimFlag(sentence, draft, analysis) ?? []);
  });
  return [...sentenceFlags, ...findOmittedCaveatFlags(sentences, analysis)];
}

/** Computes the open flags and the word count. The text is unchanged. */
export function flagMemo(draft: Draft, notes: string): CheckedMemo {
  const { title, sections, language, resolutions, authoredSentences } = draft;
  const analysis = analyzeNotes(notes, language);
  const ruleFlags = findRuleFlags(draft, analysis);
  const flags = [...ruleFlags, ...locateModelFlags(draft, ruleFlags, notes)].filter(
    (flag) => !isFlagResolved(flag, draft, analysis),
  );
  const wordCount = getPassages(draft).reduce((sum, { text }) => sum + countWords(text), 0);
  return { title, sections, language, flags, resolutions, authoredSentences, wordCount };
}

/** Corrects each flagged claim that the author has corrected before. */
export function repeatCorrections(memo: CheckedMemo, notes: string): CheckedMemo {
  const content = applyCorrections(memo, analyzeNotes(notes, memo.language));
  return content === memo ? memo : flagMemo({ ...memo, ...content }, notes);
}
