import { countWords, splitSentences } from '@preread/core/text';
import { applyRewrites, capitalizeSentence } from '../tidySentence';
import { HEADLINE_REWRITES } from './englishRewrites';
import { hasAmount } from './scoreStatement';
import type { Statement } from './statements';

const MIN_TITLE_WORDS = 5;
const PREFERRED_MAX_TITLE_WORDS = 14;
const MAX_TITLE_WORDS = 24;
const VARIANT_COUNT = 3;
const CLAUSE_BOUNDARY_PATTERN = /; | \(| [-–—] |, (?=(?:which|so|with) )/g;

/** The first clause that can stand alone. A qualified figure keeps its whole statement. */
function getHeadline({ text, cues, language }: Statement): string {
  const sentence = splitSentences(text)[0]?.text ?? text;
  const boundary = [...sentence.matchAll(CLAUSE_BOUNDARY_PATTERN)].find(
    ({ index }) => countWords(sentence.slice(0, index)) >= MIN_TITLE_WORDS,
  );
  const isQualified = cues.has('qualifier') || cues.has('uncertainty');
  const clause = (isQualified ? text : sentence.slice(0, boundary?.index)).replace(/\.$/, '');
  return capitalizeSentence(applyRewrites(clause, language === 'en' ? HEADLINE_REWRITES : []));
}

function scoreHeadline(statement: Statement, headline: string, isLead: boolean): number {
  const wordCount = countWords(headline);
  const figures = statement.figures.filter(({ text }) => headline.includes(text));
  const bonus = (isLead ? 5 : 0) + (hasAmount({ figures }) ? 2 : 0);
  const lengthPenalty = Math.max(
    0,
    wordCount - PREFERRED_MAX_TITLE_WORDS,
    MIN_TITLE_WORDS - wordCount,
  );
  const punctuationPenalty = (headline.match(/[:?→(]/g) ?? []).length;
  return Math.min(statement.score, 3) + bonus - lengthPenalty - punctuationPenalty;
}

/** A headline from the memo's `statements`, the first by preference. A variant takes another. */
export function chooseTitle(statements: readonly Statement[], variant: number): string {
  const [best, ...others] = statements
    .map((statement, index) => {
      const headline = getHeadline(statement);
      return { headline, score: scoreHeadline(statement, headline, index === 0) };
    })
    .sort((a, b) => b.score - a.score)
    .slice(0, VARIANT_COUNT);
  const choice = (variant > 0 && others[(variant - 1) % others.length]) || best;
  return (choice?.headline ?? '').split(' ').slice(0, MAX_TITLE_WORDS).join(' ');
}
