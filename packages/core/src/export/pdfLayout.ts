import { MAX_WORD_COUNT } from '../formats';
import type { MemoContent } from '../records';
import type { Paper } from './paper';
import { splitParagraphs } from './paragraphs';
import type { PdfHeader } from './pdfHeader';

export interface PdfContent extends MemoContent {
  header: PdfHeader;
  wordCount: number;
}

// In points.
const FONT_SIZES = [11, 10.5, 10, 9.5, 9];
/** Used only to keep a memo that is within the word limit on one page. */
const COMPACT_FONT_SIZES = [8.5, 8, 7.5];
const MULTI_PAGE_FONT_SIZE = 10.5;

// In em, so the whole page scales with the font size.
const HORIZONTAL_MARGIN = 5.5;
const VERTICAL_MARGIN = 4.5;
const LINE_HEIGHT = 1.36;
const TITLE_SIZE = 1.6;
const BLOCK_GAP = 1;
const PARAGRAPH_GAP = 0.2;
const LIST_INDENT = 1.2;
const FIELD_LABEL_WIDTH = 4.5;
/** Upper estimates of the mean character width in Helvetica, Roboto and Arial. */
const CHARACTER_WIDTH = 0.475;
const WIDE_CHARACTER_WIDTH = 0.68;
const WIDE_CHARACTER = /[\p{Lu}\dmw%]/u;

function estimateWidth(text: string): number {
  return [...text].reduce(
    (width, character) =>
      width + (WIDE_CHARACTER.test(character) ? WIDE_CHARACTER_WIDTH : CHARACTER_WIDTH),
    0,
  );
}

function estimateTextHeight(text: string, lineWidth: number): number {
  return Math.ceil(estimateWidth(text) / lineWidth) * LINE_HEIGHT;
}

/** `pageWidth` and the result are in em. It mirrors the rules of `buildStyleSheet`. */
function estimatePageHeight({ header, title, sections }: PdfContent, pageWidth: number): number {
  const lineWidth = pageWidth - 2 * HORIZONTAL_MARGIN;
  let height = 2 * VERTICAL_MARGIN + LINE_HEIGHT + 3 * BLOCK_GAP;
  height += estimateTextHeight(title, lineWidth / TITLE_SIZE) * TITLE_SIZE;
  for (const { value } of header.fields) {
    height += estimateTextHeight(value, lineWidth - FIELD_LABEL_WIDTH);
  }
  for (const { heading, body } of sections) {
    height += BLOCK_GAP + estimateTextHeight(heading, lineWidth);
    for (const { text } of splitParagraphs(body)) {
      height += PARAGRAPH_GAP + estimateTextHeight(text, lineWidth - LIST_INDENT);
    }
  }
  return height;
}

/** The largest size that fits one page. It is estimated, because the page may run no script. */
function chooseFontSize(content: PdfContent, paper: Paper): number {
  const sizes =
    content.wordCount <= MAX_WORD_COUNT ? [...FONT_SIZES, ...COMPACT_FONT_SIZES] : FONT_SIZES;
  const fitsOnePage = (size: number) =>
    estimatePageHeight(content, paper.width / size) <= paper.height / size;
  return sizes.find(fitsOnePage) ?? MULTI_PAGE_FONT_SIZE;
}

/**
 * iOS and Android treat `@page` margins differently, so the margins are the body's padding.
 * The body is as wide as the paper, so both web views print it at the same scale.
 */
export function buildStyleSheet(content: PdfContent, paper: Paper): string {
  return `
@page { size: ${paper.width}pt ${paper.height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { font-size: ${chooseFontSize(content, paper)}pt; -webkit-text-size-adjust: none; }
body {
  width: ${paper.width}pt;
  padding: ${VERTICAL_MARGIN}rem ${HORIZONTAL_MARGIN}rem;
  box-decoration-break: clone;
  font-family: Helvetica, Roboto, Arial, sans-serif;
  line-height: ${LINE_HEIGHT};
  color: #1c1c1e;
  overflow-wrap: anywhere;
}
header { padding-bottom: ${BLOCK_GAP}rem; border-bottom: 0.75pt solid; }
.marks {
  display: flex;
  justify-content: space-between;
  font-size: 0.8rem;
  font-weight: bold;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}
.marks, dt { color: #66666b; }
h1 { margin: ${BLOCK_GAP}rem 0; font-size: ${TITLE_SIZE}rem; line-height: 1.2; }
dl { display: grid; grid-template-columns: ${FIELD_LABEL_WIDTH}rem 1fr; }
h2 { margin-top: ${BLOCK_GAP}rem; font-size: 1.1rem; line-height: ${LINE_HEIGHT}rem; break-after: avoid; }
p { margin-top: ${PARAGRAPH_GAP}rem; }
.list-item { display: list-item; margin-left: ${LIST_INDENT}rem; }
`;
}
