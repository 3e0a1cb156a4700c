export { getPaper } from './paper';
export { splitParagraphs } from './paragraphs';
export { buildPdfDocument } from './pdfDocument';
export { buildPdfHeader, type PdfHeader } from './pdfHeader';
export { buildTextMessage } from './textMessage';
