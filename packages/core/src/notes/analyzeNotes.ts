import { buildFigureIndex, type FigureIndex } from '../figures';
import type { Language } from '../records';
import { maskCoachQuestions } from './coachQuestions';
import { guessLanguage } from './detectLanguage';
import { groupBy } from './groupBy';
import { rankLines } from './importance';
import { clearWordCaches } from './memoize';
import type { NoteLine } from './noteLine';
import { readLines } from './readLines';

export interface NotesAnalysis {
  /** The likeliest language of the notes: the memo's, unless the text rules that out. */
  language: Language;
  /** `language`, then the memo's if it differs. Pass this to `getKeywords` to get equal stems. */
  languages: readonly Language[];
  lines: NoteLine[];
  linesByKeyword: ReadonlyMap<string, NoteLine[]>;
  figureIndex: FigureIndex;
}

const BYTE_ORDER_MARK = /\ufeff/g;
/** Non-breaking, thin and other Unicode spaces. */
const SPECIAL_SPACE = /[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g;

let lastResult: { notes: string; memoLanguage: Language; analysis: NotesAnalysis } | undefined;

/** Reads and ranks `notes`. The last result is cached, so callers must not modify it. */
export function analyzeNotes(notes: string, memoLanguage: Language): NotesAnalysis {
  if (lastResult?.notes === notes && lastResult.memoLanguage === memoLanguage) {
    return lastResult.analysis;
  }
  clearWordCaches();
  const text = notes.replace(BYTE_ORDER_MARK, '').normalize('NFC');
  const authorText = maskCoachQuestions(text);
  const { language } = guessLanguage(authorText, memoLanguage);
  const languages = [...new Set([language, memoLanguage])];
  // Notes in every language borrow English scales and periods, such as "4.2M" and "Q3".
  const figureIndex = buildFigureIndex(authorText, [...new Set<Language>([...languages, 'en'])]);
  // Only figures keep special spaces, as the author's spelling. Offsets are equal in both texts.
  const lines = readLines(text.replace(SPECIAL_SPACE, ' '), figureIndex.figures, languages);
  const linesByKeyword = groupBy(lines, (line) => (line.isCoachQuestion ? [] : line.keywords));
  rankLines(lines, linesByKeyword, language);

  const analysis = { language, languages, lines, linesByKeyword, figureIndex };
  lastResult = { notes, memoLanguage, analysis };
  return analysis;
}
