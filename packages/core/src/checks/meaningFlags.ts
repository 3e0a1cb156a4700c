import type { CueKind, NoteLine, NotesAnalysis } from '../notes';
import type { Flag } from '../records';
import { foldText } from '../text';
import {
  findCue,
  getLineClauses,
  getStems,
  getSubject,
  type Cue,
  type NoteClause,
} from './clauses';
import { SOFTENING_CUES } from './figureFlags';
import { getCoverage, hasStem } from './overlap';
import { createFlag, getSentenceClauses, hasAnyCue, type MemoSentence } from './readMemo';
import { FLAG_REASONS } from './reasons';

const MIN_RESTATED_COVERAGE = 0.6;
/** A short clause is about its figure, so sharing the figure restates it in any language. */
const MAX_SHORT_CLAUSE_STEM_COUNT = 3;

export function restatesClause(sentence: MemoSentence, clause: NoteClause): boolean {
  const stems = getStems(getSubject(clause));
  const sharesFigure = sentence.figures.some(({ sources }) =>
    sources.some(({ start }) => clause.start <= start && start < clause.end),
  );
  return (
    getCoverage(stems, sentence.stems) >= MIN_RESTATED_COVERAGE ||
    (sharesFigure && stems.length <= MAX_SHORT_CLAUSE_STEM_COUNT)
  );
}

interface Comparison {
  sentence: MemoSentence;
  /** The cues of the sentence and of any text that qualifies it. */
  memoCues: ReadonlySet<CueKind>;
  line: NoteLine;
  clause: NoteClause;
  analysis: NotesAnalysis;
}

/** A word that the line already holds, as "should" in "should we?", replaces nothing. */
function addsCue({ sentence, line, analysis }: Comparison, kind: CueKind): boolean {
  const lineText = foldText(line.content);
  return getSentenceClauses(sentence, analysis).some(({ cues }) =>
    cues.some((cue) => cue.kind === kind && !lineText.includes(foldText(cue.text))),
  );
}

function findDoubtReason(comparison: Comparison): string | undefined {
  const { sentence, memoCues, line, clause, analysis } = comparison;
  const clauses = getLineClauses(line, analysis);
  const index = clauses.indexOf(clause);
  // "not decided" names no subject, so it applies to its neighbour.
  const hasSubject = getSubject(clause).length > 0 || clause.figures.length > 0;
  const subjectClause = hasSubject ? clause : (clauses[index - 1] ?? clauses[index + 1]);
  if (!subjectClause || !restatesClause(sentence, subjectClause)) return undefined;

  if (findCue(clause, 'unconfirmed')) return FLAG_REASONS.unconfirmed;
  // Speakers ask and hedge by habit, and a later turn usually settles the point.
  const isWritten = line.speaker === null;
  const isOpenQuestion =
    isWritten &&
    clause.terminator.includes('?') &&
    (analysis.lines[line.index + 1]?.startsParagraph ?? true) &&
    sentence.sources.length === 1;
  if (isOpenQuestion || findCue(clause, 'uncertainty')) {
    // "It is not known" keeps a doubt, but "we will not" settles an open decision.
    const isDenied =
      memoCues.has('negation') && (memoCues.has('decision') || !findCue(clause, 'decision'));
    const isKeptOpen =
      isDenied ||
      hasAnyCue(memoCues, ['uncertainty', 'hedge']) ||
      sentence.text.includes('?') ||
      addsCue(comparison, 'tentative') ||
      (isOpenQuestion && addsCue(comparison, 'ask'));
    return isKeptOpen ? undefined : FLAG_REASONS.stillOpen;
  }
  const hedge = findCue(clause, 'hedge');
  const isHedgeLost =
    hedge &&
    isWritten &&
    !hasAnyCue(memoCues, [...SOFTENING_CUES, 'ask']) &&
    !addsCue(comparison, 'risk');
  return isHedgeLost ? FLAG_REASONS.lostQualifier(hedge.text) : undefined;
}

/** Undefined for "not only", "not until June" and "not without approval", which all affirm. */
function findPlainNegation(clause: NoteClause): Cue | undefined {
  const negation = findCue(clause, 'negation');
  const isCancelled = clause.cues.some(
    ({ kind, start, end }) =>
      negation &&
      (start === negation.start
        ? end > negation.end
        : start > negation.start && kind === 'exception'),
  );
  return isCancelled ? undefined : negation;
}

function findNegationReason(comparison: Comparison): string | undefined {
  const { sentence, clause, analysis } = comparison;
  const negation = findPlainNegation(clause);
  if (!negation || hasAnyCue(sentence.cues, ['uncertainty', 'caveat'])) return undefined;
  const subject = getSubject(clause);
  const negatedStem = (subject.find(({ start }) => start > negation.start) ?? subject.at(-1))?.stem;
  if (!negatedStem || !restatesClause(sentence, clause)) return undefined;

  const sourceClauses = sentence.sources.flatMap((line) => getLineClauses(line, analysis));
  const hasOtherNegation = sourceClauses.some(
    (other) => other !== clause && findCue(other, 'negation'),
  );
  const affirmedStems = sourceClauses.flatMap((other) =>
    findCue(other, 'negation') ? [] : getStems(other.keywords),
  );
  // In "no layoffs, closures or cuts", one negation serves each single word of the list.
  const isNegated = getSentenceClauses(sentence, analysis).some(
    (other) =>
      findCue(other, 'negation') &&
      (subject.length === 1 || !hasOtherNegation || hasStem(getStems(other.keywords), negatedStem)),
  );
  const isLost =
    !isNegated &&
    hasStem(sentence.stems, negatedStem) &&
    !hasStem(affirmedStems, negatedStem) &&
    !addsCue(comparison, 'impliedNegation');
  return isLost ? FLAG_REASONS.lostNegation(clause.text) : undefined;
}

/** Flags a sentence that states as fact what its source doubts, leaves open or denies. */
export function findMeaningFlag(
  sentence: MemoSentence,
  memoCues: ReadonlySet<CueKind>,
  analysis: NotesAnalysis,
): Flag | undefined {
  for (const line of sentence.sources) {
    for (const clause of getLineClauses(line, analysis)) {
      const comparison = { sentence, memoCues, line, clause, analysis };
      const reason = findDoubtReason(comparison) ?? findNegationReason(comparison);
      if (reason) return createFlag(sentence, reason);
    }
  }
  return undefined;
}
