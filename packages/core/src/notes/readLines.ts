import type { Figure } from '../figures';
import type { Language } from '../records';
import { collapseSpaces } from '../text/foldText';
import { collectCueKinds, matchCues } from './cues';
import { findRowContexts } from './headings';
import { joinWrappedRows } from './joinWrappedRows';
import { selectKeywords } from './keywords';
import { LETTER_OR_DIGIT, removeInlineMarkup } from './markup';
import { isAmount, type NoteLine } from './noteLine';
import { readRows } from './rows';
import { findSpansIn } from './spans';
import { findTurns } from './speakers';
import { splitLines } from './splitLines';
import { readTableRows } from './tables';
import { splitWords } from './words';

const WEB_ADDRESS = /https?:\/\/\S+/gi;
const LONG_URL = /(https?:\/\/[^\s/]{1,100})\/\S{100,}/gi;
const MAX_PREPOSITION_LENGTH = 16;
/** An emphasis mark whose partner is in another sentence. */
const UNPAIRED_EMPHASIS = /^\*|\*$/g;

function cleanContent(text: string): string {
  let content = removeInlineMarkup(text);
  if (content.includes('*')) content = content.replace(UNPAIRED_EMPHASIS, '');
  if (content.includes('://')) content = content.replace(LONG_URL, '$1');
  return collapseSpaces(content).trim();
}

/** Whether `figure` is a date or time directly after "by" or a like preposition. */
function isDeadline(figure: Figure, notes: string, languages: readonly Language[]): boolean {
  if (isAmount(figure)) return false;
  const start = Math.max(0, figure.start - MAX_PREPOSITION_LENGTH);
  const words = splitWords(notes.slice(start, figure.start));
  return matchCues(words, languages).some(
    ({ kind, end }) => kind === 'before' && end === words.length,
  );
}

/**
 * Reads the normalised `notes` into lines whose `importance` is not yet set. `languages[0]` is the
 * notes' own.
 */
export function readLines(
  notes: string,
  figures: readonly Figure[],
  languages: readonly Language[],
): NoteLine[] {
  // Cues clash across languages: "no" is a negation in English and "in the" in Portuguese.
  const cueLanguages = languages.slice(0, 1);

  const physicalRows = readRows(notes, new Set(figures.map(({ start }) => start)));
  const rows = joinWrappedRows(notes, physicalRows, cueLanguages, figures);
  const turns = findTurns(rows, cueLanguages);
  const tableRows = readTableRows(rows);
  const contexts = findRowContexts(notes, rows, new Set(turns.keys()));

  const lines: NoteLine[] = [];
  rows.forEach((row, rowIndex) => {
    const turn = turns.get(row);
    const tableRow = tableRows.get(row);
    const { contentStart } = turn ?? row;
    const paragraph = notes.slice(contentStart, row.end).replace(/[^\S ]/g, ' ');
    const spans = tableRow
      ? [{ text: tableRow.text, start: 0, end: paragraph.length }]
      : splitLines(paragraph, {
          languages: cueLanguages,
          paragraphStart: contentStart,
          figures,
        });

    for (const span of spans) {
      const content = cleanContent(span.text);
      if (!LETTER_OR_DIGIT.test(content)) continue;
      const start = contentStart + span.start;
      const end = contentStart + span.end;
      const words = splitWords(
        content.includes('://') ? content.replace(WEB_ADDRESS, '') : content,
      );
      const lineFigures = findSpansIn(figures, start, end);
      const cues = collectCueKinds(matchCues(words, cueLanguages));
      if (lineFigures.some((figure) => isDeadline(figure, notes, cueLanguages)))
        cues.add('deadline');
      lines.push({
        index: lines.length,
        text: notes.slice(start, end),
        start,
        end,
        content,
        heading: row.kind === 'answer' ? null : (contexts[rowIndex]?.heading ?? null),
        speaker: turn?.speaker ?? null,
        isCoachQuestion: row.kind === 'question',
        isCoachAnswer: row.kind === 'answer',
        isHeading: tableRow?.isHeader ?? contexts[rowIndex]?.isHeading ?? false,
        isMetadata: row.kind === 'metadata',
        startsParagraph: span === spans[0],
        figures: lineFigures,
        cues,
        keywords: new Set(selectKeywords(words, languages)),
        importance: 0,
      });
    }
  });
  return lines;
}
