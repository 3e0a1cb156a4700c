import { guardFigures, type FigureResult } from '../figures';
import { analyzeNotes, type CueKind, type NoteLine, type NotesAnalysis } from '../notes';
import { collectCueKinds, matchCues } from '../notes/cues';
import { MIN_STEM_LENGTH, selectKeywords } from '../notes/keywords';
import { findSpanAt } from '../notes/spans';
import { splitWords } from '../notes/words';
import type { Language } from '../records';

/** A keyword or figure of a sentence, with the lines that hold it. */
interface Term {
  lines: readonly NoteLine[];
  weight: number;
  isFigure: boolean;
}

/** What one line shares with a sentence. */
interface Overlap {
  line: NoteLine;
  stemCount: number;
  hasFigure: boolean;
  weight: number;
}

export interface SentenceTrace {
  stems: string[];
  cues: ReadonlySet<CueKind>;
  /** Best match first. */
  sources: NoteLine[];
}

const MAX_SOURCE_COUNT = 4;
const FIGURE_WEIGHT = 2;
const MIN_SENTENCE_COVERAGE = 0.4;
const MIN_LINE_COVERAGE = 0.5;
const TIE_BREAK_WEIGHT = 0.1;

/** The lines that hold `stem` or, failing that, an abbreviation of it. */
export function findLinesWithStem(stem: string, analysis: NotesAnalysis): readonly NoteLine[] {
  const lines = analysis.linesByKeyword.get(stem);
  if (lines || stem.length <= MIN_STEM_LENGTH) return lines ?? [];
  return findLinesWithStem(stem.slice(0, -1), analysis);
}

function createTerm(lines: readonly NoteLine[], isFigure: boolean): Term {
  return { lines, isFigure, weight: (isFigure ? FIGURE_WEIGHT : 1) / Math.log2(1 + lines.length) };
}

function sumOverlaps(terms: readonly Term[]): Iterable<Overlap> {
  const overlaps = new Map<NoteLine, Overlap>();
  for (const { lines, weight, isFigure } of terms) {
    for (const line of lines) {
      const overlap = overlaps.get(line) ?? { line, stemCount: 0, hasFigure: false, weight: 0 };
      overlaps.set(line, overlap);
      overlap.weight += weight;
      if (isFigure) overlap.hasFigure = true;
      else overlap.stemCount += 1;
    }
  }
  return overlaps.values();
}

/** Picks the line that explains most of the sentence, then repeats for the rest. */
export function traceSentence(
  sentence: string,
  figures: readonly FigureResult[],
  analysis: NotesAnalysis,
): SentenceTrace {
  const words = splitWords(sentence);
  const stems = [...new Set(selectKeywords(words, analysis.languages))];
  const cues = collectCueKinds(matchCues(words, analysis.languages));
  let terms = [
    ...stems.map((stem) => createTerm(findLinesWithStem(stem, analysis), false)),
    ...figures.map(({ sources }) => {
      const lines = sources.flatMap(({ start }) => findSpanAt(analysis.lines, start) ?? []);
      return createTerm([...new Set(lines)], true);
    }),
  ];

  const sourceLines: NoteLine[] = [];
  while (sourceLines.length < MAX_SOURCE_COUNT) {
    let best: { line: NoteLine; score: number } | undefined;
    for (const { line, stemCount, hasFigure, weight } of sumOverlaps(terms)) {
      const lineCoverage = stemCount / (line.keywords.size || 1);
      const coversSentence = stemCount >= stems.length * MIN_SENTENCE_COVERAGE;
      const isRelated =
        hasFigure ||
        (stemCount > 1
          ? coversSentence || lineCoverage >= MIN_LINE_COVERAGE
          : coversSentence && sourceLines.length === 0);
      if (!isRelated) continue;
      const agreement =
        lineCoverage +
        Number(line.cues.has('negation') === cues.has('negation')) +
        Number(sentence.startsWith(line.content));
      const score = weight + agreement * TIE_BREAK_WEIGHT;
      if (!best || score > best.score) best = { line, score };
    }
    if (!best) break;
    const { line } = best;
    sourceLines.push(line);
    terms = terms.filter((term) => !term.lines.includes(line));
  }
  return { stems, cues, sources: sourceLines };
}

/** The lines of `notes` that `sentence` came from, in the notes' order. */
export function findSourceLines(sentence: string, notes: string, language: Language): NoteLine[] {
  const analysis = analyzeNotes(notes, language);
  const { text, results } = guardFigures(sentence, analysis.figureIndex, language);
  return traceSentence(text, results, analysis).sources.sort(
    (left, right) => left.index - right.index,
  );
}
