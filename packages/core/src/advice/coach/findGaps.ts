import { getCoverage, getSimilarity } from '../../checks/overlap';
import { getSectionRoles } from '../../formats';
import { LANGUAGE_PACKS } from '../../languages';
import type { FactName } from '../../languages/schema/advice';
import { analyzeNotes, getKeywords } from '../../notes';
import type { TaskContext } from '../../writer/taskContext';
import { isQuotable } from '../predicates';
import { findRelated } from '../related';
import { type NoteStatement, readNoteStatements } from '../statements';
import { getCriticalFacts } from './criticalFacts';
import { FACT_RULES, type RuleName } from './factRules';

export const MAX_COACH_QUESTION_COUNT = 6;
const MAX_GAPS_PER_FACT = 3;
/** Below this, a line is small talk or routine and not worth a question. */
const MIN_SUBJECT_IMPORTANCE = 1;
const MIN_SAME_SUBJECT_SIMILARITY = 0.6;

/** A critical fact that the notes lack. */
export interface Gap {
  factName: FactName;
  /** `factName`, then the subject's stems where each subject needs the fact. Space-separated. */
  factKey: string;
  /** The line of the notes, or the heading, that the fact is missing from. */
  subject: string | null;
}

type CoachInput = Omit<TaskContext, 'fillSlots'>;

/** A subject stays the same when the author edits a few of its words. */
export function isSameFact(leftKey: string, rightKey: string): boolean {
  const [leftName, ...leftStems] = leftKey.split(' ');
  const [rightName, ...rightStems] = rightKey.split(' ');
  const hasSameSubject = getSimilarity(leftStems, rightStems) >= MIN_SAME_SUBJECT_SIMILARITY;
  return leftKey === rightKey || (leftName === rightName && hasSameSubject);
}

function createGap(
  factName: FactName,
  subject: string | null = null,
  stems: readonly string[] = [],
): Gap {
  return { factName, factKey: [factName, ...stems].join(' '), subject };
}

/** Reused notes bring the coach's answers, but not the records of its questions. */
function answersQuestion({ question, languages }: NoteStatement, factName: FactName): boolean {
  return languages.some((code) =>
    question?.endsWith(LANGUAGE_PACKS[code].advice.facts[factName][0]),
  );
}

function findFactGaps(factName: RuleName, statements: readonly NoteStatement[]): Gap[] {
  const { isSubject, isPerSubject, ...rule } = FACT_RULES[factName];
  const statesFact = (statement: NoteStatement) =>
    rule.statesFact(statement) || answersQuestion(statement, factName);
  if (!isSubject) return statements.some(statesFact) ? [] : [createGap(factName)];

  const subjects = statements
    .filter(
      (line) => line.importance >= MIN_SUBJECT_IMPORTANCE && isQuotable(line) && isSubject(line),
    )
    .sort((left, right) => right.importance - left.importance)
    .slice(0, MAX_COACH_QUESTION_COUNT);
  const hasFact = (subject: NoteStatement) => findRelated(subject, statements).some(statesFact);
  if (isPerSubject) {
    return subjects
      .filter((subject) => !hasFact(subject))
      .map(({ text, stems }) => createGap(factName, text, stems));
  }
  const [mainSubject] = subjects;
  if (mainSubject) return subjects.some(hasFact) ? [] : [createGap(factName, mainSubject.text)];
  // A decision that the author has yet to state needs a deadline too.
  const isDecision = ({ cues, question }: NoteStatement) =>
    cues.has('decision') || question !== null;
  const lacksDeadline = factName === 'deadline' && !statements.filter(isDecision).some(statesFact);
  return lacksDeadline ? [createGap(factName)] : [];
}

/** The custom headings of no known role that share no keyword with the notes. */
function findSectionGaps({ notes, headings, language, options }: CoachInput): Gap[] {
  const { languages, linesByKeyword } = analyzeNotes(notes, language);
  const noteStems = [...linesByKeyword.keys()];
  const roles = getSectionRoles(headings, options.formatKey);
  return headings.flatMap(({ text, hint = '' }, index) => {
    const isCovered = getCoverage(getKeywords(`${text} ${hint}`, languages), noteStems) > 0;
    return roles[index] !== 'other' || isCovered
      ? []
      : createGap('section', text, [text.replace(/\s/g, '_')]);
  });
}

/** Reads the whole notes. Most important first, without the facts in `excludedFactKeys`. */
export function findGaps(input: CoachInput): Gap[] {
  const { formatKey = '', excludedFactKeys = [] } = input.options;
  const statements = readNoteStatements(input.notes, input.language);
  const isExcluded = ({ factKey }: Gap) => excludedFactKeys.some((key) => isSameFact(key, factKey));
  const isFirstOfItsFact = (gap: Gap, index: number, gaps: Gap[]) =>
    gaps.findIndex(({ factKey }) => isSameFact(factKey, gap.factKey)) === index;

  const factGaps = getCriticalFacts(input.headings, formatKey).map((factName) =>
    findFactGaps(factName, statements),
  );
  return [...factGaps, findSectionGaps(input)]
    .flatMap((gaps) =>
      gaps
        .filter(isFirstOfItsFact)
        .filter((gap) => !isExcluded(gap))
        .slice(0, MAX_GAPS_PER_FACT),
    )
    .slice(0, MAX_COACH_QUESTION_COUNT);
}
