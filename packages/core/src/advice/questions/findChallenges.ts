import { getCoverage } from '../../checks/overlap';
import { isInSentence } from '../../checks/readMemo';
import type { ChallengeName } from '../../languages/schema/advice';
import { analyzeNotes } from '../../notes';
import type { CheckedMemo } from '../../records';
import { detectFormat } from '../memoFormat';
import { hasAmount, isQuotable } from '../predicates';
import { findSecondPoint } from '../quoteSubject';
import { findRelated, findRelatedLines, MIN_LOOSE_SHARE } from '../related';
import { isInventionFlag } from '../request';
import { readMemoStatements, readNoteStatements, type Statement } from '../statements';
import { toSearchText } from '../topics';
import { CHALLENGES_BY_FORMAT, GENERAL_CHALLENGES } from './audiences';
import { CHALLENGE_RULES } from './challengeRules';

const MAX_SUBJECTS_PER_CHALLENGE = 3;
const MAX_FACT_COUNT = 2;

const MIN_LINE_IMPORTANCE = 1;
const MIN_STATED_COVERAGE = 0.6;

/** A question that the audience is likely to ask, with what the author can say to it. */
export interface Challenge {
  key: string;
  name: ChallengeName;
  /** 0 for the question that this audience presses hardest. */
  rank: number;
  /** The sentence of the memo that invites it. */
  subject: string | null;
  /** The answer, or the closest facts when `isAnswered` is false. */
  facts: string[];
  isAnswered: boolean;
}

interface Sources {
  /** The memo's sentences, without questions and those with an invented figure or name. */
  sentences: Statement[];
  /** `sentences`, which are already well worded, then the lines of the notes that they leave out. */
  statements: Statement[];
  findLines(sentence: Statement): Statement[];
}

function collectSources(memo: CheckedMemo, notes: string): Sources {
  const { language } = memo;
  const inventionFlags = memo.flags.filter(isInventionFlag);
  const sentences = readMemoStatements(memo, analyzeNotes(notes, language).languages).filter(
    (sentence) =>
      !sentence.text.endsWith('?') && !inventionFlags.some((flag) => isInSentence(flag, sentence)),
  );
  const memoSearchText = sentences.map(({ searchText }) => searchText).join('');
  const isStated = ({ text, stems }: Statement) =>
    memoSearchText.includes(toSearchText(text)) ||
    sentences.some((sentence) => getCoverage(stems, sentence.stems) >= MIN_STATED_COVERAGE);
  const lines = readNoteStatements(notes, language);
  const omittedLines = lines
    .filter(
      (line) =>
        line.importance >= MIN_LINE_IMPORTANCE && !line.text.endsWith('?') && !isStated(line),
    )
    .sort((left, right) => right.importance - left.importance);
  return {
    sentences,
    statements: [...sentences, ...omittedLines],
    findLines: ({ text }) => findRelatedLines(text, lines, notes, language),
  };
}

function findAnswers(
  name: ChallengeName,
  subject: Statement | null,
  sources: Sources,
): Statement[] {
  const { isAnswer, isAnswerAnywhere } = CHALLENGE_RULES[name];
  if (!subject || isAnswerAnywhere) return sources.statements.filter(isAnswer);
  // Within one page, a single shared word is rarely a coincidence.
  const sentences = findRelated(subject, sources.sentences, MIN_LOOSE_SHARE).filter(isAnswer);
  return sentences.length > 0 ? sentences : sources.findLines(subject).filter(isAnswer);
}

function findBackground(
  name: ChallengeName,
  subject: Statement | null,
  { statements }: Sources,
): Statement | undefined {
  const { isBackground } = CHALLENGE_RULES[name];
  if (isBackground) return statements.find(isBackground);
  return subject ? findRelated(subject, statements).slice(1).find(hasAmount) : undefined;
}

function findFacts(name: ChallengeName, subject: Statement | null, sources: Sources) {
  const answers = findAnswers(name, subject, sources).slice(0, MAX_FACT_COUNT);
  if (answers.length > 0) return { isAnswered: true, facts: answers.map(({ text }) => text) };
  const background = findBackground(name, subject, sources);
  return { isAnswered: false, facts: background ? [background.text] : [] };
}

/** A sentence that answers the question within its own quote makes no tough question. */
function findSubjects(name: ChallengeName, { sentences }: Sources): (Statement | null)[] {
  const { isSubject, isAnswer } = CHALLENGE_RULES[name];
  if (!isSubject) return [null];
  const answersItself = (sentence: Statement) =>
    isAnswer(sentence) && !findSecondPoint(sentence.text, sentence.languages);
  return sentences
    .filter((sentence) => isQuotable(sentence) && isSubject(sentence) && !answersItself(sentence))
    .slice(0, MAX_SUBJECTS_PER_CHALLENGE);
}

/** Every challenge that the memo invites from its audience. */
export function findChallenges(memo: CheckedMemo, notes: string): Challenge[] {
  const sources = collectSources(memo, notes);
  const names = new Set([...CHALLENGES_BY_FORMAT[detectFormat(memo)], ...GENERAL_CHALLENGES]);
  return [...names].flatMap((name, rank) =>
    findSubjects(name, sources)
      .map((subject, index) => ({
        key: `${name}:${index}`,
        name,
        rank,
        subject: subject?.text ?? null,
        ...findFacts(name, subject, sources),
      }))
      .sort((left, right) => Number(right.isAnswered) - Number(left.isAnswered)),
  );
}
