export { getPaper } from './paper';
export { splitParagraphs, type Paragraph } from './paragraphs';
export { buildPdfDocument } from './pdfDocument';
export { buildPdfHeader, type PdfHeader } from './pdfHeader';
export { buildTextMessage } from './textMessage';
