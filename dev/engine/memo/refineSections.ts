import { findCues } from '@preread/core/notes';
import { countWords, splitSentences } from '@preread/core/text';
import { getSlotName } from '@preread/core/writer';
import type { ParsedPrompt } from '../parsePrompt';
import { applyRewrites, type Rewrite } from '../tidySentence';
import { BOARD_PHRASES, type BoardPhrases } from './boardPhrases';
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

const ASIDE_PATTERN = / \([^()]*\)|(?:; |, (?!\d)| because | so that )[^,;]*[^,;.?](?=\.$)/;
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
function formatSections(sections: readonly Statement[][]): string[] {
  return sections.map((section) =>
    section
      .map(({ text, followsPreviousLine }) => (followsPreviousLine ? ' ' : '\n') + text)
      .join('')
      .trim(),
  );
}

function rewriteEnglish(sections: Statement[][], rewrites: readonly Rewrite[]): Statement[][] {
  for (const statement of sections.flat()) {
    if (statement.language === 'en') statement.text = applyRewrites(statement.text, rewrites);
  }
  return sections;
}

function countSectionWords(sections: readonly Statement[][]): number {
  return sections.flat().reduce((wordCount, { text }) => wordCount + countWords(text), 0);
}

/** Removes a parenthesis or the last clause, unless it qualifies the rest. */
function removeAside({ text, language }: Statement): string {
  return text.replace(ASIDE_PATTERN, (aside: string, offset: number) => {
    const cues = findCues(aside, [language]);
    const isQualifier = cues.has('qualifier') || cues.has('uncertainty') || cues.has('negation');
    // Outside English, a comma often opens a clause that the sentence needs.
    const isNeeded =
      aside.startsWith(',') && language !== 'en' && !/\d/.test(text.slice(0, offset));
    const leavesFragment = countWords(text.slice(0, offset)) < MIN_CLAUSE_WORDS;
    return isQualifier || isNeeded || leavesFragment ? aside : '';
  });
}

/** Removes the weakest statements, but never a section's last, and then asides. */
function shortenSections(sections: Statement[][], maxWords: number): Statement[][] {
  const weakestFirst = sortByScore(sections.flat()).reverse();
  for (const statement of weakestFirst) {
    const section = sections.find((candidate) => candidate.includes(statement)) ?? [];
    if (section.length > 1 && countSectionWords(sections) > maxWords) {
      section.splice(section.indexOf(statement), 1);
    }
  }
  for (const statement of weakestFirst) {
    if (countSectionWords(sections) > maxWords) statement.text = removeAside(statement);
  }
  return sections;
}

/** Prefers shorter wording, and gives up a statement only when no wording could be shortened. */
export function tightenSections(prompt: ParsedPrompt): string[] {
  const sections = readSections(prompt);
  const maxWords = countSectionWords(sections) * 0.97;
  return formatSections(shortenSections(rewriteEnglish(sections, CONCISE_REWRITES), maxWords));
}

export function halveSections(prompt: ParsedPrompt): string[] {
  const sections = rewriteEnglish(readSections(prompt), CONCISE_REWRITES);
  const maxWords = prompt.slots.reduce((wordCount, slot) => wordCount + (slot.maxWords ?? 0), 0);
  return formatSections(shortenSections(sections, maxWords));
}

function addLeadIn(statement: Statement | undefined, phrase: keyof BoardPhrases): void {
  if (!statement) return;
  const leadIn = BOARD_PHRASES[statement.language][phrase];
  if (!statement.text.startsWith(leadIn)) statement.text = `${leadIn} ${statement.text}`;
}

export function raiseRegister(prompt: ParsedPrompt): string[] {
  const sections = rewriteEnglish(readSections(prompt), FORMAL_REWRITES);
  const askIndex = getSlotRoles(prompt.slots).indexOf('ask');
  if (askIndex !== 0) addLeadIn(sections[0]?.[0], 'forInformation');
  addLeadIn(
    sections[askIndex]?.find(({ cues }) => cues.has('ask')),
    'forDecision',
  );
  return formatSections(sections);
}

/** Ranks the risks, names the main one, and adds the strongest that only the notes held. */
export function sharpenRisks(prompt: ParsedPrompt): string[] {
  const sections = readSections(prompt);
  const [omittedRisk] = sortByScore(readStatements(prompt.blocks[1]?.lines ?? [], prompt.language))
    .filter(({ score, cues, topics }) => score > 1 && cues.has('risk') && !topics.has('reference'))
    .filter((risk) => !sections.flat().some((other) => isRepetitionOf(risk, other)));
  if (omittedRisk) sections[0]?.push(phraseStatement(omittedRisk, 'risk'));

  const rankedSections = sections.map(sortByScore);
  const isRiskSection = getSlotRoles(prompt.slots)[0] === 'risk';
  addLeadIn(
    rankedSections[0]?.find(({ cues }) => isRiskSection || cues.has('risk')),
    'mainRisk',
  );
  return rankedSections.map((section) => section.map(({ text }) => text).join('\n'));
}
