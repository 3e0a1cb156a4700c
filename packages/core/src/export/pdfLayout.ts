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
const MAX_FONT_SIZE = 11;
/** Only a memo within the word limit is set smaller than this to stay on one page. */
const SMALL_FONT_SIZE = 9;
const MIN_FONT_SIZE = 7;
const FONT_SIZE_STEP = 0.25;

// In em, so the whole page scales with the font size.
const HORIZONTAL_MARGIN = 5.5;
const VERTICAL_MARGIN = 4.5;
const TITLE_SIZE = 1.6;
const BLOCK_GAP = 1;
const LIST_INDENT = 1.2;
const FIELD_LABEL_WIDTH = 4.5;
const NORMAL_SPACING = { lineHeight: 1.36, paragraphGap: 0.2 };
const COMPACT_SPACING = { lineHeight: 1.24, paragraphGap: 0.1 };

const BOLD_WIDTH_RATIO = 1.08;
const NARROW_CHARACTER = /[fijlrt .,:;]/;
const WIDE_CHARACTER = /[\p{Lu}mwæ%]/u;

/** In em, rounded up from Helvetica, Roboto and Arial. */
function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTER.test(character)) return 0.3;
  return WIDE_CHARACTER.test(character) ? 0.78 : 0.56;
}

function estimateLineCount(text: string, lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.split(' ')) {
    const width = [...`${word} `].reduce((sum, next) => sum + estimateCharacterWidth(next), 0);
    usedWidth += width;
    if (usedWidth > lineWidth) {
      lineCount += Math.ceil(width / lineWidth);
      usedWidth = width % lineWidth;
    }
  }
  return lineCount;
}

function getSpacing(fontSize: number) {
  return fontSize < SMALL_FONT_SIZE ? COMPACT_SPACING : NORMAL_SPACING;
}

/** In points. It mirrors the rules of `buildStyleSheet`. */
function estimatePageHeight(content: PdfContent, paper: Paper, fontSize: number): number {
  const { lineHeight, paragraphGap } = getSpacing(fontSize);
  const lineWidth = paper.width / fontSize - 2 * HORIZONTAL_MARGIN;
  let height = 2 * VERTICAL_MARGIN + lineHeight + 3 * BLOCK_GAP;
  height +=
    estimateLineCount(content.title, lineWidth / TITLE_SIZE / BOLD_WIDTH_RATIO) *
    TITLE_SIZE *
    lineHeight;
  for (const { value } of content.header.fields) {
    height += estimateLineCount(value, lineWidth - FIELD_LABEL_WIDTH) * lineHeight;
  }
  for (const { heading, body } of content.sections) {
    height += BLOCK_GAP + estimateLineCount(heading, lineWidth / BOLD_WIDTH_RATIO) * lineHeight;
    for (const { text } of splitParagraphs(body)) {
      height += paragraphGap + estimateLineCount(text, lineWidth - LIST_INDENT) * lineHeight;
    }
  }
  return height * fontSize;
}

/** The largest size that fits one page. It is estimated, because the page may run no script. */
function chooseFontSize(content: PdfContent, paper: Paper): number {
  const fitsOnePage = (size: number) => estimatePageHeight(content, paper, size) <= paper.height;
  let size = MAX_FONT_SIZE;
  while (size > MIN_FONT_SIZE && !fitsOnePage(size)) size -= FONT_SIZE_STEP;
  const needsSecondPage = size < SMALL_FONT_SIZE && content.wordCount > MAX_WORD_COUNT;
  return needsSecondPage ? MAX_FONT_SIZE : size;
}

/**
 * iOS and Android treat `@page` margins differently, so the margins are the body's padding.
 * The body is as wide as the paper, so both web views print it at the same scale.
 */
export function buildStyleSheet(content: PdfContent, paper: Paper): string {
  const fontSize = chooseFontSize(content, paper);
  const { lineHeight, paragraphGap } = getSpacing(fontSize);
  return `
@page { size: ${paper.width}pt ${paper.height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { font-size: ${fontSize}pt; -webkit-text-size-adjust: none; }
body {
  width: ${paper.width}pt;
  padding: ${VERTICAL_MARGIN}rem ${HORIZONTAL_MARGIN}rem;
  box-decoration-break: clone;
  font-family: Helvetica, Roboto, Arial, sans-serif;
  line-height: ${lineHeight};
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
h2 { margin-top: ${BLOCK_GAP}rem; font-size: 1.1rem; line-height: ${lineHeight}rem; break-after: avoid; }
p { margin-top: ${paragraphGap}rem; }
.list-item { display: list-item; margin-left: ${LIST_INDENT}rem; }
`;
}
