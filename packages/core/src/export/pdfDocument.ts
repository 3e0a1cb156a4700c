import { LANGUAGE_PACKS } from '../languages';
import type { CheckedMemo, Section } from '../records';
import { getExportedSections } from './exportedSections';
import { getPaper } from './paper';
import { splitParagraphs } from './paragraphs';
import { buildPdfHeader, type PdfOptions } from './pdfHeader';
import { buildStyleSheet, type PdfContent } from './pdfLayout';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";
/** In code points. At four bytes each, the name stays under the file systems' 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderHeader({ header, title }: PdfContent): string {
  const marks = [header.documentType, header.confidentialityMark].map(
    (mark) => `<span>${escapeHtml(mark)}</span>`,
  );
  const fields = header.fields.map(
    ({ label, value }) => `<dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd>`,
  );
  return `<header>
<div class="marks">${marks.join('')}</div>
<h1>${escapeHtml(title)}</h1>
<dl>${fields.join('')}</dl>
</header>`;
}

function renderSection({ heading, body }: Section): string {
  const paragraphs = splitParagraphs(body).map(
    ({ text, isListItem }) => `<p${isListItem ? ' class="list-item"' : ''}>${escapeHtml(text)}</p>`,
  );
  return `<h2>${escapeHtml(heading)}</h2>${paragraphs.join('')}`;
}

function buildFileName(title: string): string {
  const safeTitle = title.replace(/[\s\p{C}\\/:*?"<>|]+/gu, ' ');
  const prefix = [...safeTitle].slice(0, MAX_FILE_NAME_LENGTH).join('');
  const wholeWords = prefix === safeTitle ? prefix : prefix.replace(/ \S*$/, '');
  return `${wholeWords.replace(/^[. ]+|[., ]+$/g, '') || 'Memo'}.pdf`;
}

/** A self-contained page for the platform's PDF printer. `pageSize` is in points. */
export function buildPdfDocument(memo: CheckedMemo, options: PdfOptions) {
  const paper = getPaper(options.regionCode);
  const content: PdfContent = {
    header: buildPdfHeader(memo.language, options),
    title: memo.title,
    sections: getExportedSections(memo),
    wordCount: memo.wordCount,
  };
  const html = `<!DOCTYPE html>
<html lang="${LANGUAGE_PACKS[memo.language].locale}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(memo.title)}</title>
<style>${buildStyleSheet(content, paper)}</style>
</head>
<body>
${renderHeader(content)}
${content.sections.map(renderSection).join('\n')}
</body>
</html>`;
  const pageSize = { width: paper.width, height: paper.height };
  return { fileName: buildFileName(memo.title), html, pageSize };
}
