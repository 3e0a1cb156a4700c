import { getCoverage } from '../../checks/overlap';
import { isInSentence } from '../../checks/readMemo';
import type { ChallengeName } from '../../languages/schema/advice';
import { analyzeNotes } from '../../notes';
import type { CheckedMemo } from '../../records';
import { detectFormat } from '../memoFormat';
import { hasAmount } from '../predicates';
import { findRelated } from '../related';
import { isInventionFlag } from '../request';
import { readMemoStatements, readNoteStatements, type Statement } from '../statements';
import { CHALLENGE_RULES, CHALLENGES_BY_FORMAT, GENERAL_CHALLENGES } from './challengeRules';

const MAX_SUBJECTS_PER_CHALLENGE = 3;
const MAX_FACT_COUNT = 2;
const MIN_LINE_IMPORTANCE = 1;
const MIN_STATED_COVERAGE = 0.6;
/** Lower than elsewhere: a loosely related fact still helps in a rehearsal. */
const MIN_SHARED_STEM_SHARE = 0.2;

/** A question that the audience is likely to ask, with what the author can say to it. */
export interface Challenge {
  key: string;
  name: ChallengeName;
  /** The sentence of the memo that invites it. */
  subject: string | null;
  /** The answer, or the closest facts when `isAnswered` is false. */
  facts: string[];
  isAnswered: boolean;
}

/** The memo's sentences, which are already well worded, then the lines that it leaves out. */
function collectStatements(memo: CheckedMemo, notes: string) {
  const { languages } = analyzeNotes(notes, memo.language);
  const inventionFlags = memo.flags.filter(isInventionFlag);
  const sentences = readMemoStatements(memo, languages).filter(
    (sentence) => !inventionFlags.some((flag) => isInSentence(flag, sentence)),
  );
  const isStated = ({ stems }: Statement) =>
    sentences.some((sentence) => getCoverage(stems, sentence.stems) >= MIN_STATED_COVERAGE);
  const omittedLines = readNoteStatements(notes, memo.language).filter(
    (line) => line.importance >= MIN_LINE_IMPORTANCE && !line.text.endsWith('?') && !isStated(line),
  );
  return {
    sentences,
    statements: [
      ...sentences,
      ...omittedLines.sort((left, right) => right.importance - left.importance),
    ],
  };
}

function findFacts(name: ChallengeName, subject: Statement | null, statements: Statement[]) {
  const { isAnswer, isAnswerAnywhere, isBackground } = CHALLENGE_RULES[name];
  const related = subject ? findRelated(subject, statements, MIN_SHARED_STEM_SHARE) : [];
  const answers = [
    ...related.filter((statement) => isAnswer?.(statement)),
    ...statements.filter((statement) => isAnswerAnywhere?.(statement)),
  ];
  const background = (
    isBackground ? statements.filter(isBackground) : related.filter(hasAmount)
  ).filter((statement) => statement !== subject);
  const isAnswered = answers.length > 0;
  const facts = isAnswered ? answers.slice(0, MAX_FACT_COUNT) : background.slice(0, 1);
  return { isAnswered, facts: facts.map(({ text }) => text) };
}

/** Every challenge that the memo invites from its audience, hardest first. */
export function findChallenges(memo: CheckedMemo, notes: string): Challenge[] {
  const { sentences, statements } = collectStatements(memo, notes);
  const names = new Set([...CHALLENGES_BY_FORMAT[detectFormat(memo)], ...GENERAL_CHALLENGES]);
  return [...names].flatMap((name) => {
    const { isSubject } = CHALLENGE_RULES[name];
    const subjects = isSubject
      ? sentences.filter(isSubject).slice(0, MAX_SUBJECTS_PER_CHALLENGE)
      : [null];
    return subjects.map((subject, index) => ({
      key: `${name}:${index}`,
      name,
      subject: subject?.text ?? null,
      ...findFacts(name, subject, statements),
    }));
  });
}
