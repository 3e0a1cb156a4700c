import type { SectionRole } from '@preread/core/formats';
import { countWords } from '@preread/core/text';
import type { ParsedPrompt, ParsedSlot } from '../parsePrompt';
import { applyRewrites, capitalizeSentence, tidySentence } from '../tidySentence';
import { chooseSection, getSlotRoles, getTextRole, LABEL_PATTERN } from './chooseSection';
import { chooseTitle } from './chooseTitle';
import { DRAFT_REWRITES } from './englishRewrites';
import {
  hasAmount,
  isRepetitionOf,
  readStatements,
  sortByScore,
  type Statement,
} from './statements';

const MAX_BODY_WORDS = 320;
/** Notes with at most this many statements are used whole. */
const SHORT_NOTES_STATEMENT_COUNT = 18;
const MAX_STATEMENTS_PER_SECTION = 5;
const MIN_SCORE_SHARE = 0.22;
const MAX_FRAGMENT_WORDS = 7;
const MAX_FALLBACK_LENGTH = 120;

/** Joins a sentence such as "Maria owns this." to the one that it refers to. */
export function joinDependentStatements(statements: readonly Statement[]): Statement[] {
  const joinedStatements: Statement[] = [];
  for (const statement of statements) {
    const { topics, cues, wordCount, figures } = statement;
    const isAddendum = cues.has('owner') || cues.has('decision') || topics.has('explanation');
    const isShort = wordCount <= MAX_FRAGMENT_WORDS && figures.length === 0;
    const previous = joinedStatements.at(-1);
    const canJoin =
      previous && statement.followsPreviousLine && previous.wordCount + wordCount < 36;
    if (canJoin && statement.score > 0 && (topics.has('reference') || (isAddendum && isShort))) {
      previous.text += ` ${statement.text}`;
      previous.wordCount += wordCount;
    } else {
      joinedStatements.push({ ...statement, score: topics.has('reference') ? 0 : statement.score });
    }
  }
  return joinedStatements;
}

function isCorrectedLater(statement: Statement, statements: readonly Statement[]): boolean {
  return statements.some(
    (later) =>
      later.lineIndex > statement.lineIndex &&
      later.cues.has('correction') &&
      hasAmount(later) &&
      [...statement.keywords].every((word) => later.keywords.has(word)),
  );
}

function fillSections(statements: readonly Statement[], slots: readonly ParsedSlot[]) {
  const isShortNotes = statements.length <= SHORT_NOTES_STATEMENT_COUNT;
  const candidates = sortByScore(statements).filter(({ score }) => score > 0);
  const minScore = isShortNotes ? 0 : Math.min(2, (candidates[0]?.score ?? 0) * MIN_SCORE_SHARE);
  const sections = slots.map((): Statement[] => []);
  let freeWordCount = MAX_BODY_WORDS;
  for (const statement of candidates) {
    if (statement.score < minScore || statement.wordCount > freeWordCount) continue;
    const section = sections[chooseSection(statement, slots)] ?? [];
    const isFull =
      !isShortNotes && section.length >= Math.max(MAX_STATEMENTS_PER_SECTION, 15 / slots.length);
    const isRepeated = sections.flat().some((other) => isRepetitionOf(statement, other));
    if (isFull || isRepeated || isCorrectedLater(statement, candidates)) continue;
    section.push(statement);
    freeWordCount -= statement.wordCount;
  }
  return sections;
}

/** Authors tend to open short notes with the main result. */
function chooseLead(sections: readonly Statement[][], roles: readonly SectionRole[]) {
  const getLeadScore = ({ score, lineIndex, topics, wordCount }: Statement, role?: SectionRole) => {
    const isResult = role === 'summary' || role === 'figures';
    const bonus = (lineIndex === 0 ? 8 : 0) + (isResult ? 3 : 0) + (topics.has('metric') ? 1 : 0);
    return (
      (role === 'ask' && roles.includes('summary') ? score / 3 : score + bonus) -
      (wordCount < 6 ? 2 : 0)
    );
  };
  return sections
    .flatMap((section, index) =>
      section.map((statement) => ({ statement, score: getLeadScore(statement, roles[index]) })),
    )
    .sort((a, b) => b.score - a.score)[0]?.statement;
}

/** Drops a label that the section's heading repeats, and gives a fragment its topic. */
export function phraseStatement(statement: Statement, role: SectionRole | undefined): string {
  const { heading, language, wordCount } = statement;
  const [labelPrefix = '', label] = LABEL_PATTERN.exec(statement.text) ?? [];
  const repeatsHeading =
    ['ask', 'risk', 'feedback'].includes(role ?? '') && getTextRole(label) === role;
  let text = repeatsHeading
    ? capitalizeSentence(statement.text.slice(labelPrefix.length))
    : statement.text;
  if (language === 'en') {
    text = applyRewrites(text, DRAFT_REWRITES).replace(
      /^We \p{Lu}(?=\p{Ll})/u,
      (start) => `We ${start.slice(-1).toLowerCase()}`,
    );
  }
  const topic = tidySentence(heading ?? '', language).replace(/\.$/, '');
  const namesTopic = countWords(topic) <= 6 && ['other', 'figures'].includes(getTextRole(topic));
  const needsTopic = topic !== '' && !label && wordCount <= MAX_FRAGMENT_WORDS;
  if (needsTopic && topic.endsWith('?')) return `${topic} ${text}`;
  return needsTopic && namesTopic ? `${topic}: ${text}` : text;
}

export function formatSection(
  section: readonly Statement[],
  role: SectionRole | undefined,
): string {
  const sentences = section.map(({ text }) => text);
  const isList = role !== 'summary' && sentences.length > 2;
  return isList ? sentences.map((text) => `• ${text}`).join('\n') : sentences.join(' ');
}

function findVagueDeadlines(statements: readonly Statement[]): string {
  return statements
    .filter(({ cues }) => cues.has('ask') || cues.has('action'))
    .flatMap(({ text }) => text.match(/\w+ (?:soon|asap|at some point)\b/i) ?? [])
    .map((quote) => `${quote} = no date is given`)
    .join('\n');
}

/** Answers the writing prompt, whose slots are the title, the sections and the unclear points. */
export function writeDraft({ blocks, slots, language }: ParsedPrompt, variant: number): string[] {
  const sectionSlots = slots.slice(1, -1);
  const roles = getSlotRoles(sectionSlots);
  const statements = joinDependentStatements(readStatements(blocks[0]?.lines ?? [], language));
  const sections = fillSections(statements, sectionSlots);
  const lead = chooseLead(sections, roles);
  if (!lead) {
    const text = statements.find(({ wordCount }) => wordCount > 0)?.text ?? '';
    const excerpt = tidySentence(text.slice(0, MAX_FALLBACK_LENGTH), language);
    return slots.map((_, index) => [excerpt.slice(0, -1), excerpt][index] ?? '');
  }

  const summaryIndex = roles.indexOf('summary');
  const phrasedSections = sections.map((section, index) => {
    const others = section.filter((statement) => summaryIndex < 0 || statement !== lead);
    return (index === summaryIndex ? [lead, ...others] : others)
      .sort((a, b) => a.lineIndex - b.lineIndex)
      .map((statement) => ({ ...statement, text: phraseStatement(statement, roles[index]) }));
  });
  return [
    chooseTitle(phrasedSections.flat(), lead, variant),
    ...phrasedSections.map((section, index) => formatSection(section, roles[index])),
    findVagueDeadlines(sections.flat()),
  ];
}
