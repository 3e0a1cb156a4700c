import { countWords } from '@preread/core/text';
import { capitalizeSentence } from '../tidySentence';
import { hasAmount, type Statement } from './statements';

const MIN_TITLE_WORDS = 4;
const MAX_TITLE_WORDS = 15;
const VARIANT_COUNT = 3;
const CLAUSE_BOUNDARY_PATTERN = /; | \(| [-–—] |(?<=\p{Ll}{4}|\))\. |, (?=\p{Ll}|\p{Lu}{2})/gu;

/** The first clause that can stand alone. A qualified figure keeps its whole sentence. */
function getHeadline({ text, cues, language }: Statement): string {
  const isQualified = cues.has('qualifier') || cues.has('uncertainty');
  // Outside English, a comma often opens a clause that the sentence needs.
  const boundary = [...text.matchAll(CLAUSE_BOUNDARY_PATTERN)].find(
    ({ 0: mark, index }) =>
      countWords(text.slice(0, index)) >= MIN_TITLE_WORDS &&
      (mark !== ', ' || (language === 'en' && countWords(text) > MAX_TITLE_WORDS)),
  );
  return (isQualified ? text : text.slice(0, boundary?.index)).replace(/\.$/, '');
}

function scoreHeadline(statement: Statement, headline: string, isLead: boolean): number {
  const wordCount = countWords(headline);
  const keepsAmount = hasAmount({
    figures: statement.figures.filter(({ text }) => headline.includes(text)),
  });
  const lengthPenalty = Math.max(0, wordCount - MAX_TITLE_WORDS, MIN_TITLE_WORDS - wordCount);
  const formPenalty = (headline.match(/[:?→(]/g) ?? []).length;
  return (
    statement.score + (isLead ? 6 : 0) + (keepsAmount ? 2 : 0) - 2 * (lengthPenalty + formPenalty)
  );
}

/** A headline from the strongest statement. Each `variant` takes the next strongest. */
export function chooseTitle(statements: readonly Statement[], lead: Statement, variant: number) {
  const headlines = statements
    .map((statement) => {
      const headline = getHeadline(statement);
      const isLead = statement.lineIndex === lead.lineIndex;
      return { headline, score: scoreHeadline(statement, headline, isLead) };
    })
    .sort((a, b) => b.score - a.score)
    .slice(0, VARIANT_COUNT);
  const words = (headlines[variant % headlines.length]?.headline ?? '').split(' ');
  return capitalizeSentence(words.slice(0, MAX_TITLE_WORDS * 1.5).join(' '));
}
