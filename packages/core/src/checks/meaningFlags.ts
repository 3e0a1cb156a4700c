import type { CueKind, NoteLine, NotesAnalysis } from '../notes';
import { removeInlineMarkup } from '../notes/markup';
import { findSpanAt } from '../notes/spans';
import type { Flag } from '../records';
import { collapseSpaces, foldText } from '../text';
import {
  findCue,
  getLineClauses,
  getStems,
  getSubject,
  isBareModifier,
  type Cue,
  type NoteClause,
} from './clauses';
import { SOFTENING_CUES } from './figureFlags';
import { getCoverage, hasStem, MIN_RESTATED_COVERAGE } from './overlap';
import {
  createFlag,
  getSentenceClauses,
  hasAnyCue,
  statesFigureIn,
  type MemoSentence,
} from './readMemo';
import { FLAG_REASONS } from './reasons';
import { findLinesWithStem } from './sources';

/** A short clause is about its figure, so sharing the figure restates it in any language. */
const MAX_SHORT_CLAUSE_KEYWORD_COUNT = 3;

/** One sentence of the memo beside one clause of its source line. */
interface Comparison {
  sentence: MemoSentence;
  /** The cues of the sentence and of any text that qualifies it. */
  memoCues: ReadonlySet<CueKind>;
  line: NoteLine;
  clause: NoteClause;
  analysis: NotesAnalysis;
}

function restatesFigure(sentence: MemoSentence, clause: NoteClause): boolean {
  return (
    getSubject(clause).length <= MAX_SHORT_CLAUSE_KEYWORD_COUNT && statesFigureIn(sentence, clause)
  );
}

function restatesClause(sentence: MemoSentence, clause: NoteClause): boolean {
  const coverage = getCoverage(getStems(getSubject(clause)), sentence.stems);
  return coverage >= MIN_RESTATED_COVERAGE || restatesFigure(sentence, clause);
}

/** The stem that `cue` applies to: the next one or, in a verb-final clause, the last. */
function getGovernedStem(cue: Cue, clause: NoteClause): string {
  const subject = getSubject(clause);
  return (subject.find(({ start }) => start > cue.start) ?? subject.at(-1))?.stem ?? '';
}

/** Whether the sentence repeats the part of the clause that `cue` hedges or denies. */
function restatesGovernedPart(cue: Cue, { sentence, clause }: Comparison): boolean {
  const hasGovernedStem = hasStem(sentence.stems, getGovernedStem(cue, clause));
  const hasGovernedFigure = statesFigureIn(sentence, { ...clause, start: cue.end });
  return (
    (hasGovernedStem && restatesClause(sentence, clause)) ||
    (hasGovernedFigure && restatesFigure(sentence, clause))
  );
}

/** A word that `source` already holds, as "should" in "should we?", replaces nothing. */
function addsCue(
  { sentence, line, analysis }: Comparison,
  kind: CueKind,
  source = line.content,
): boolean {
  const sourceText = foldText(source);
  return getSentenceClauses(sentence, analysis).some(({ cues }) =>
    cues.some((cue) => cue.kind === kind && !sourceText.includes(foldText(cue.text))),
  );
}

/** Whether a coach answer or a later decision closes the point that `subjectClause` left open. */
function isSettledLater(
  { sentence, line, analysis }: Comparison,
  subjectClause: NoteClause,
): boolean {
  const stems = getStems(getSubject(subjectClause));
  const figureLines = sentence.figures
    .flatMap(({ sources }) => sources)
    .flatMap(({ start }) => findSpanAt(analysis.lines, start) ?? []);
  const answers = [...sentence.sources, ...figureLines].filter((other) => other.isCoachAnswer);
  const decisions = findLinesWithStem(stems[0] ?? '', analysis).filter(
    ({ cues, keywords }) =>
      cues.has('decision') && !cues.has('negation') && getCoverage(stems, [...keywords]) === 1,
  );
  return [...answers, ...decisions].some(
    ({ index, cues }) => index > line.index && !cues.has('uncertainty'),
  );
}

function isKeptOpen(comparison: Comparison): boolean {
  const { sentence, memoCues, clause } = comparison;
  // "It is not known" keeps a doubt, but "we will not" settles an open decision.
  const isDenied =
    memoCues.has('negation') && (memoCues.has('decision') || !findCue(clause, 'decision'));
  return (
    isDenied ||
    hasAnyCue(memoCues, ['uncertainty', 'hedge']) ||
    sentence.text.includes('?') ||
    addsCue(comparison, 'tentative') ||
    (clause.terminator.includes('?') && addsCue(comparison, 'ask'))
  );
}

function findOpenPointReason(comparison: Comparison, neighbor?: NoteClause): string | undefined {
  const { sentence, line, clause, analysis } = comparison;
  // In speech, and within a paragraph, what follows a question answers it.
  const isOpenQuestion =
    clause.terminator.includes('?') &&
    line.speaker === null &&
    (analysis.lines[line.index + 1]?.startsParagraph ?? true) &&
    sentence.sources.length === 1;
  if (!isOpenQuestion && !findCue(clause, 'uncertainty', 'unconfirmed')) return undefined;

  // "not decided" names no subject, so it applies to its neighbour.
  const subjectClause = getSubject(clause).length + clause.figures.length > 0 ? clause : neighbor;
  if (!subjectClause || !restatesClause(sentence, subjectClause)) return undefined;
  if (isSettledLater(comparison, subjectClause)) return undefined;
  if (findCue(clause, 'unconfirmed')) return FLAG_REASONS.unconfirmed;
  return isKeptOpen(comparison) ? undefined : FLAG_REASONS.stillOpen;
}

function isHedgeLost(comparison: Comparison): boolean {
  const { memoCues, line, clause } = comparison;
  const hedge = findCue(clause, 'hedge');
  // Speakers hedge by habit, and "could not" states a fact.
  if (!hedge || line.speaker !== null || findCue(clause, 'negation')) return false;

  return (
    restatesGovernedPart(hedge, comparison) &&
    !hasAnyCue(memoCues, [...SOFTENING_CUES, 'ask']) &&
    !addsCue(comparison, 'risk', clause.text)
  );
}

/** Undefined for "not only", "not until June" and "not without approval", which all affirm. */
function findPlainNegation(clause: NoteClause): Cue | undefined {
  const negation = findCue(clause, 'negation');
  if (!negation) return undefined;
  const startsPhrase = clause.cues.some(
    ({ start, end }) => start === negation.start && end > negation.end,
  );
  const hasException = clause.cues.some(
    ({ kind, start }) => kind === 'exception' && start > negation.start,
  );
  return startsPhrase || hasException ? undefined : negation;
}

function isNegationLost(comparison: Comparison): boolean {
  const { sentence, clause, analysis } = comparison;
  const negation = findPlainNegation(clause);
  if (!negation || !restatesGovernedPart(negation, comparison)) return false;
  if (hasAnyCue(sentence.cues, ['uncertainty', 'caveat']) || addsCue(comparison, 'impliedNegation'))
    return false;

  const stem = getGovernedStem(negation, clause);
  const otherClauses = sentence.sources
    .flatMap((line) => getLineClauses(line, analysis))
    .filter((other) => other !== clause);
  const isAffirmedElsewhere = otherClauses.some(
    (other) => !findCue(other, 'negation') && hasStem(getStems(other.keywords), stem),
  );
  // In "no layoffs, closures or cuts", one negation serves each single word of the list.
  const needsOwnNegation =
    getSubject(clause).length > 1 && otherClauses.some((other) => findCue(other, 'negation'));
  const isNegated = getSentenceClauses(sentence, analysis).some(
    (other) =>
      findCue(other, 'negation') && (!needsOwnNegation || hasStem(getStems(other.keywords), stem)),
  );
  return !isNegated && !isAffirmedElsewhere;
}

/** Flags a sentence that states as fact what its source doubts, leaves open or denies. */
export function findMeaningFlag(
  sentence: MemoSentence,
  memoCues: ReadonlySet<CueKind>,
  analysis: NotesAnalysis,
): Flag | undefined {
  for (const line of sentence.sources) {
    const nextLine = analysis.lines[line.index + 1];
    const isContinued =
      nextLine !== undefined &&
      nextLine.cues.has('uncertainty') &&
      nextLine.speaker === null &&
      isBareModifier(nextLine, analysis);
    const clauses = (isContinued ? [line, nextLine] : [line]).flatMap((source) =>
      getLineClauses(source, analysis),
    );
    for (const [index, clause] of clauses.entries()) {
      const comparison = { sentence, memoCues, line, clause, analysis };
      const reason = findOpenPointReason(comparison, clauses[index - 1] ?? clauses[index + 1]);
      if (reason) return createFlag(sentence, reason);
      if (isHedgeLost(comparison) || isNegationLost(comparison)) {
        return createFlag(
          sentence,
          FLAG_REASONS.changedMeaning(collapseSpaces(removeInlineMarkup(clause.text))),
        );
      }
    }
  }
  return undefined;
}
