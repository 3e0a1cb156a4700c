import { splitClauses } from '../checks/clauses';
import { capitalizeSentence } from '../checks/passages';
import { findFigures } from '../figures';
import { LANGUAGE_PACKS } from '../languages';
import type { Language } from '../records';
import type { Draft } from './wording';

const MAX_QUOTE_LENGTH = 100;
const LEADING_LABEL = /^\p{L}+ ?: (?=\p{L})/u;
const TRAILING_PUNCTUATION = /[\s.,:!?]+$/;

/** Cuts after a keyword, so that no figure is split. */
function shortenText(text: string, languages: readonly Language[]): string {
  if (text.length <= MAX_QUOTE_LENGTH) return text;
  const lastKeyword = splitClauses(
    { text, start: 0, end: text.length },
    findFigures(text, languages),
    languages,
  )
    .flatMap(({ keywords }) => keywords)
    .findLast(({ end }) => end <= MAX_QUOTE_LENGTH);
  return `${text.slice(0, lastKeyword?.end ?? 0)}…`;
}

/** Puts the opening of `subject` before `question`: “Freight could rise 7%” – Who owns this risk? */
export function quoteSubject(subject: string, question: string, language: Language): string {
  const [opening, closing] = LANGUAGE_PACKS[language].advice.quoteMarks;
  const [firstPart = ''] = subject.replace(LEADING_LABEL, '').split(';');
  const quote = shortenText(firstPart.replace(TRAILING_PUNCTUATION, ''), [language]);
  return `${opening}${capitalizeSentence(quote)}${closing} – ${question}`;
}

export function draftQuestion(question: string, subject: string | null, language: Language): Draft {
  if (subject === null) return { kind: 'question', sourceTexts: [], fallback: question };
  const fallback = quoteSubject(subject, question, language);
  return { kind: 'question', sourceTexts: [fallback], fallback };
}
