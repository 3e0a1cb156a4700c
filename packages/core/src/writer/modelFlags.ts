import { findFigures } from '../figures';
import type { Flag, Language } from '../records';
import { normalizeWords } from './replyFaults';

const MAX_FLAG_COUNT = 3;
const DEFAULT_REASON = 'Unclear in your notes';
const QUOTE_WRAPPER_PATTERN = /^(?:[-•*] )?["“„«\s]*|["”“»\s]*$/g;

/**
 * Parses rows of `quote = reason`. Flags travel with a shared memo and the number guard does not
 * read them, so a quote must occur in `notes` and a reason may hold no figure.
 */
export function parseModelFlags(flagsText: string, notes: string, language: Language): Flag[] {
  if (flagsText === '') return [];
  const notesWords = normalizeWords(notes);
  return flagsText
    .split('\n')
    .map((row) => {
      const [quote = '', reason = ''] = row.split(/ = (?!.* = )/);
      const hasUsableReason = reason !== '' && findFigures(reason, [language]).length === 0;
      return {
        text: quote.replace(QUOTE_WRAPPER_PATTERN, ''),
        reason: hasUsableReason ? reason.charAt(0).toUpperCase() + reason.slice(1) : DEFAULT_REASON,
      };
    })
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text) && notesWords.includes(normalizeWords(text)))
    .slice(0, MAX_FLAG_COUNT);
}
