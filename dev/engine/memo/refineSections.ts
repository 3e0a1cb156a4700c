import { type CueKind, findCues } from '@preread/core/notes';
import { countWords, splitSentences } from '@preread/core/text';
import { getSlotName } from '@preread/core/writer';
import type { ParsedPrompt } from '../parsePrompt';
import { applyRewrites, capitalizeSentence, type Rewrite } from '../tidySentence';
import { BOARD_PHRASES, type LeadIn } from './boardPhrases';
import { getSlotRoles } from './chooseSection';
import { CONCISE_REWRITES, FORMAL_REWRITES } from './englishRewrites';
import { phraseStatement } from './phraseStatement';
import {
  isRepetitionOf,
  joinDependentStatements,
  readStatements,
  sortByScore,
  type Statement,
} from './statements';

/** A parenthesis, or the last clause unless it states a contrast. */
const ASIDE_PATTERN = / \([^()]*\)|(?:; |, (?!\d|but )| because | so that )[^,;]*[^,;.?](?=\.$)/;
const ESSENTIAL_CUES: readonly CueKind[] = ['qualifier', 'uncertainty', 'negation', 'ask'];
const MIN_CLAUSE_WORDS = 4;

/** The statements of each slot's section, in the exact words of the memo. */
function readSections({ blocks, slots, language }: ParsedPrompt): Statement[][] {
  const lines = (blocks[0]?.lines ?? []).flatMap(({ text, heading }) =>
    splitSentences(text).map((sentence, index) => ({
      text: sentence.text,
      heading,
      followsPreviousLine: index > 0,
    })),
  );
  const statements = readStatements(lines, language).map((statement, index) => ({
    ...statement,
    text: lines[index]?.text ?? '',
  }));
  return slots.map((_, index) =>
    joinDependentStatements(
      statements.filter(({ heading }) => heading?.startsWith(`${getSlotName(index)} `)),
    ),
  );
}

/** Keeps the memo's own line breaks. */
function formatSection(section: readonly Statement[]): string {
  const segments = section
    .filter(({ text }) => text !== '')
    .map(({ text, followsPreviousLine }) => (followsPreviousLine ? ' ' : '\n') + text);
  return segments.join('').trim();
}

/** Rewrites each statement in place, and returns how many changed. */
function rewriteStatements(
  statements: Statement[],
  rewrite: (statement: Statement) => string,
): number {
  let changeCount = 0;
  for (const statement of statements) {
    const text = rewrite(statement);
    if (text !== statement.text) changeCount += 1;
    statement.text = text;
  }
  return changeCount;
}

function rewriteEnglish(sections: Statement[][], rewrites: readonly Rewrite[]): number {
  const statements = sections.flat().filter(({ language }) => language === 'en');
  return rewriteStatements(statements, ({ text }) => applyRewrites(text, rewrites));
}

function removeAside({ text, language }: Statement, canRemoveFigures: boolean): string {
  return text.replace(ASIDE_PATTERN, (aside: string, offset: number) => {
    const mainClause = text.slice(0, offset);
    const cues = findCues(aside, [language]);
    const isEssential =
      ESSENTIAL_CUES.some((cue) => cues.has(cue)) || (!canRemoveFigures && /\d/.test(aside));
    // Outside English, a comma often opens a clause that the sentence needs.
    const isRequiredClause = aside.startsWith(',') && language !== 'en' && !/\d/.test(mainClause);
    const leavesFragment =
      countWords(mainClause) < MIN_CLAUSE_WORDS || /^(?:If|When|Despite|Due|At|For|In) /.test(text);
    return isEssential || isRequiredClause || leavesFragment ? aside : '';
  });
}

function removeOpeningWord({ text, language }: Statement): string {
  const pattern = new RegExp(`^(?:${BOARD_PHRASES[language].optionalOpeners}) `);
  return pattern.test(text) ? capitalizeSentence(text.replace(pattern, '')) : text;
}

function removeWeakestStatement(sections: readonly Statement[][]): number {
  const removableStatements = sections
    .flatMap((section) => section.slice(1))
    .filter(({ cues }) => !ESSENTIAL_CUES.some((cue) => cues.has(cue)));
  return rewriteStatements(sortByScore(removableStatements).slice(-1), () => '');
}

/** Tries each way to shorten the memo in turn, from the one that loses least. */
export function tightenSections(prompt: ParsedPrompt): string[] {
  const sections = readSections(prompt);
  const statements = sections.flat();
  const strategies = [
    () =>
      rewriteEnglish(sections, CONCISE_REWRITES) + rewriteStatements(statements, removeOpeningWord),
    () => rewriteStatements(statements, (statement) => removeAside(statement, false)),
    () => removeWeakestStatement(sections),
    () => rewriteStatements(statements, (statement) => removeAside(statement, true)),
  ];
  for (const shorten of strategies) {
    if (shorten() > 0) break;
  }
  return sections.map(formatSection);
}

/** Removes the weakest statements, but never a section's last, and then asides. */
export function halveSections(prompt: ParsedPrompt): string[] {
  const sections = readSections(prompt);
  rewriteEnglish(sections, CONCISE_REWRITES);
  const maxWords = prompt.slots.reduce((wordCount, slot) => wordCount + (slot.maxWords ?? 0), 0);
  const isTooLong = () => countWords(sections.map(formatSection).join(' ')) > maxWords;
  const weakestFirst = sections
    .flat()
    .sort((a, b) => a.score / a.wordCount - b.score / b.wordCount);
  for (const statement of weakestFirst) {
    const section = sections.find((candidate) => candidate.includes(statement)) ?? [];
    if (section.length > 1 && isTooLong()) section.splice(section.indexOf(statement), 1);
  }
  for (const statement of [...weakestFirst, ...weakestFirst]) {
    if (isTooLong()) statement.text = removeAside(statement, true);
  }
  if (isTooLong()) rewriteStatements(weakestFirst, removeOpeningWord);
  return sections.map(formatSection);
}

function addLeadIn(statement: Statement | undefined, kind: LeadIn): void {
  if (!statement) return;
  const leadIn = BOARD_PHRASES[statement.language][kind];
  if (!statement.text.startsWith(leadIn)) statement.text = `${leadIn} ${statement.text}`;
}

/** Where no wording can be raised, marks the points as a board paper does. */
export function raiseRegister(prompt: ParsedPrompt): string[] {
  const sections = readSections(prompt);
  if (rewriteEnglish(sections, FORMAL_REWRITES) === 0) {
    const askSection = sections[getSlotRoles(prompt.slots).indexOf('ask')];
    const ask = askSection?.find(({ cues }) => cues.has('ask'));
    const opening = sections[0]?.[0];
    addLeadIn(ask, 'forDecision');
    if (opening !== ask) addLeadIn(opening, 'forInformation');
  }
  return sections.map(formatSection);
}

/** Ranks the risks, names the main one, and adds the strongest that only the notes held. */
export function sharpenRisks(prompt: ParsedPrompt): string[] {
  const sections = readSections(prompt).map(sortByScore);
  const [risks = []] = sections;
  const [omittedRisk] = sortByScore(readStatements(prompt.blocks[1]?.lines ?? [], prompt.language))
    .filter(({ score, cues, topics }) => score > 1 && cues.has('risk') && !topics.has('reference'))
    .filter((risk) => !sections.flat().some((other) => isRepetitionOf(risk, other)));
  if (omittedRisk) risks.push(phraseStatement(omittedRisk, 'risk'));

  const isNamed = risks.some(({ text, language }) =>
    text.includes(BOARD_PHRASES[language].mainRisk),
  );
  const isRiskSection = getSlotRoles(prompt.slots)[0] === 'risk';
  if (!isNamed)
    addLeadIn(
      risks.find(({ cues }) => isRiskSection || cues.has('risk')),
      'mainRisk',
    );
  return sections.map((section) => section.map(({ text }) => text).join('\n'));
}
