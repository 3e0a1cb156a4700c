import { findCue } from '../checks/clauses';
import { capitalizeSentence } from '../checks/passages';

import { LANGUAGE_PACKS } from '../languages';
import { findCues } from '../notes';
import type { Language } from '../records';
import { getClauses } from './statements';
import { startsWithTopic } from './topics';
import type { Draft } from './wording';

const MIN_QUOTE_LENGTH = 12;
const MAX_QUOTE_LENGTH = 100;
const LEADING_LABEL = /^\p{L}+ ?: (?=\p{L})/u;
const QUOTED_QUESTION = /^([“”„«»].*[“”«»]) – (.+)$/;
const TRAILING_PUNCTUATION = /[\s.,:;!?(–-]+$/;

/** The offset of a later explanation or owner in `text`, which a quote would give away. */
export function findSecondPoint(text: string, languages: readonly Language[]): number | undefined {
  return getClauses({ text, languages })
    .filter(({ start }) => start >= MIN_QUOTE_LENGTH)
    .find(
      (clause) =>
        text.slice(0, clause.start).endsWith('; ') ||
        startsWithTopic(clause.text, 'cause', languages) ||
        findCue(clause, 'owner'),
    )?.start;
}

function getOpening(text: string, languages: readonly Language[]): string {
  const opening = text.slice(0, findSecondPoint(text, languages)).replace(TRAILING_PUNCTUATION, '');
  if (opening.length <= MAX_QUOTE_LENGTH) return opening;
  // Cutting after a keyword never splits a figure.
  const lastKeyword = getClauses({ text, languages })
    .flatMap(({ keywords }) => keywords)
    .findLast(({ end }) => end <= MAX_QUOTE_LENGTH);
  return `${text.slice(0, lastKeyword?.end ?? 0)}…`;
}

/** Drops "risk:" and "ask:", and keeps a label with meaning, such as "suspected:". */
function removeLabel(text: string, language: Language): string {
  return text.replace(LEADING_LABEL, (label) => {
    const cues = findCues(label, [language]);
    return cues.has('ask') || cues.has('risk') ? '' : label;
  });
}

/** Puts the opening of `subject` before `question`: “Freight could rise 7%” – Who owns this risk? */
export function quoteSubject(subject: string, question: string, language: Language): string {
  const [openingMark, closingMark] = LANGUAGE_PACKS[language].advice.quoteMarks;
  const quote = getOpening(removeLabel(subject, language), [language]);
  return `${openingMark}${capitalizeSentence(quote)}${closingMark} – ${question}`;
}

/** The inverse of `quoteSubject`. `quote` is null for a question that does not open with one. */
export function splitQuote(text: string): { quote: string | null; question: string } {
  const [, quote = null, question = text] = QUOTED_QUESTION.exec(text) ?? [];
  return { quote, question };
}

export function draftQuestion(question: string, subject: string | null, language: Language): Draft {
  if (subject === null) return { kind: 'question', sourceTexts: [], fallback: question };
  const fallback = quoteSubject(subject, question, language);
  return { kind: 'question', sourceTexts: [fallback], fallback };
}
