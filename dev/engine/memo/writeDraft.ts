import type { SectionRole } from '@preread/core/formats';
import type { ParsedPrompt, ParsedSlot } from '../parsePrompt';
import { tidySentence } from '../tidySentence';
import { chooseSection, getSlotRoles } from './chooseSection';
import { chooseTitle } from './chooseTitle';
import { phraseStatement } from './phraseStatement';
import { applyFactors, hasAmount, MIN_USEFUL_SCORE } from './scoreStatement';
import {
  isRepetitionOf,
  joinDependentStatements,
  readStatements,
  sortByScore,
  type Statement,
} from './statements';

const MAX_BODY_WORDS = 370;
/** Notes with at most this many statements are used whole. */
const SHORT_NOTES_STATEMENT_COUNT = 16;
const MIN_STATEMENT_COUNT = 4;
const MAX_STATEMENT_COUNT = 24;
const MAX_SECTION_STATEMENTS = 8;
/** Each further statement in a section needs a higher score, up to this one. */
const STRONG_SCORE = 3;
const EXCERPT_PATTERN = /^.{1,100}(?= |$)|^.{100}/u;

function isCorrectedLater(statement: Statement, statements: readonly Statement[]): boolean {
  return statements.some(
    (later) =>
      later.lineIndex > statement.lineIndex &&
      later.cues.has('correction') &&
      hasAmount(later) &&
      [...statement.keywords].every((word) => later.keywords.has(word)),
  );
}

/** Lowers a statement's rank for each stronger one that holds the same amount or heading. */
function rankForVariety(statements: readonly Statement[]): Statement[] {
  const rankedStatements = sortByScore(statements);
  const discountedStatements = rankedStatements.map((statement, index) => {
    const keys = statement.figures.map(({ key }) => key);
    const discounts = rankedStatements
      .slice(0, index)
      .flatMap((other) => [
        [other.figures.some(({ key }) => keys.includes(key)), 0.6] as const,
        [other.heading !== null && other.heading === statement.heading, 0.95] as const,
      ]);
    return { ...statement, score: applyFactors(statement.score, discounts) };
  });
  return sortByScore(discountedStatements);
}

function fillSections(statements: readonly Statement[], slots: readonly ParsedSlot[]) {
  const candidates = rankForVariety(statements.filter(({ score }) => score > 0));
  const sections = slots.map((): Statement[] => []);
  let freeWordCount = MAX_BODY_WORDS;
  for (const statement of candidates) {
    const includedStatements = sections.flat();
    const { index, hasEvidence } = chooseSection(statement, slots);
    const section = sections[index] ?? [];
    const isNeeded =
      statements.length <= SHORT_NOTES_STATEMENT_COUNT ||
      includedStatements.length < MIN_STATEMENT_COUNT;
    const hasRoom =
      section.length < Math.max(MAX_SECTION_STATEMENTS, MAX_STATEMENT_COUNT / slots.length);
    const isStrong =
      hasEvidence &&
      statement.score >= Math.min((section.length + 1) * MIN_USEFUL_SCORE, STRONG_SCORE);
    const isRedundant =
      includedStatements.some((other) => isRepetitionOf(statement, other)) ||
      isCorrectedLater(statement, candidates);
    if (
      (isNeeded || (hasRoom && isStrong)) &&
      !isRedundant &&
      statement.wordCount <= freeWordCount
    ) {
      section.push(statement);
      freeWordCount -= statement.wordCount;
    }
  }
  return sections;
}

function scoreAsLead(statement: Statement, role: SectionRole | undefined): number {
  const { score, lineIndex, heading, wordCount, text } = statement;
  return applyFactors(score, [
    // Authors tend to open their notes with the main result.
    [lineIndex === 0 && heading === null, 3],
    [hasAmount(statement), 2],
    [role === 'figures' || role === 'progress', 2],
    [role === 'ask' || role === 'nextSteps', 0.1],
    [wordCount < 6 || wordCount > 24 || text.includes(': '), 0.5],
  ]);
}

/** Moves the main result to the summary, and the main concern too where there are several. */
function fillSummary(sections: Statement[][], roles: readonly SectionRole[]): void {
  const summary = sections[roles.indexOf('summary')];
  if (!summary) return;
  const [lead] = sections
    .flatMap((section, index) =>
      section.map((statement) => ({
        section,
        statement,
        score: scoreAsLead(statement, roles[index]),
      })),
    )
    .sort((a, b) => b.score - a.score);
  if (lead && summary.length === 0) {
    summary.push(...lead.section.splice(lead.section.indexOf(lead.statement), 1));
  }
  const risks = sections[roles.indexOf('risk')] ?? [];
  const namesConcern = summary.some(({ cues }) => cues.has('risk'));
  if (!namesConcern && risks.length > 2 && risks.slice(0, 1).some(hasAmount))
    summary.push(...risks.splice(0, 1));
}

function findVagueDeadlines(statements: readonly Statement[]): string {
  return statements
    .filter(({ cues }) => cues.has('ask') || cues.has('action'))
    .flatMap(({ text }) => text.match(/\S+ (?:soon|asap|at some point)(?=[.,;])/i) ?? [])
    .map((quote) => `${quote} = no date is given`)
    .join('\n');
}

/** Answers the writing prompt, whose slots are the title, the sections and the unclear points. */
export function writeDraft({ blocks, slots, language }: ParsedPrompt, variant: number): string[] {
  const sectionSlots = slots.slice(1, -1);
  const roles = getSlotRoles(sectionSlots);
  const statements = joinDependentStatements(readStatements(blocks[0]?.lines ?? [], language));
  const sections = fillSections(statements, sectionSlots);
  if (sections.flat().length === 0) {
    const notesText = statements.map(({ text }) => text).join(' ');
    const excerpt = tidySentence(EXCERPT_PATTERN.exec(notesText)?.[0] ?? '', language);
    return slots.map((_, index) => [excerpt.slice(0, -1), excerpt][index] ?? '');
  }

  fillSummary(sections, roles);
  const phrasedSections = sections.map((section, index) =>
    section
      .sort((a, b) => a.lineIndex - b.lineIndex)
      .map((statement) => phraseStatement(statement, roles[index])),
  );
  const bodies = phrasedSections.map((section, index) =>
    section.map(({ text }) => text).join(roles[index] === 'summary' ? ' ' : '\n'),
  );
  return [
    chooseTitle(phrasedSections.flat(), variant),
    ...bodies,
    findVagueDeadlines(sections.flat()),
  ];
}
