import { LANGUAGE_PACKS } from '../languages';
import type { Language } from '../records';

export interface PdfOptions {
  /** A blank `recipient` or `sender` is omitted. */
  recipient: string;
  sender: string;
  date: Date;
  /** Selects the paper and the order of the date's parts. */
  regionCode: string | null;
}

export interface PdfHeader {
  documentType: string;
  confidentialityMark: string;
  fields: { label: string; value: string }[];
}

function formatDate({ date, regionCode }: PdfOptions, locale: string): string {
  const regionalLocale = regionCode ? locale.replace(/-.*/, `-${regionCode}`) : locale;
  return date.toLocaleDateString(regionalLocale, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}

/** The labelled lines above a memo in `language`. */
export function buildPdfHeader(language: Language, options: PdfOptions): PdfHeader {
  const { exportLabels, locale } = LANGUAGE_PACKS[language];
  const fields = [
    { label: exportLabels.to, value: options.recipient.trim() },
    { label: exportLabels.from, value: options.sender.trim() },
    { label: exportLabels.date, value: formatDate(options, locale) },
  ];
  return {
    documentType: exportLabels.memo,
    confidentialityMark: exportLabels.confidential,
    fields: fields.filter(({ value }) => value !== ''),
  };
}
