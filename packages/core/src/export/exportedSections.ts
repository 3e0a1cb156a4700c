import { LIST_MARKER } from '../checks';
import { LANGUAGE_PACKS } from '../languages';
import type { CheckedMemo, Section } from '../records';

/** The sections that have text, then the open flags as a last section. */
export function getExportedSections({ sections, flags, language }: CheckedMemo): Section[] {
  const flagLines = new Set(flags.map(({ text, reason }) => `${LIST_MARKER}“${text}” – ${reason}`));
  const flagSection = {
    heading: LANGUAGE_PACKS[language].exportLabels.toCheck,
    body: [...flagLines].join('\n'),
  };
  return [...sections, flagSection].filter(({ body }) => body.trim() !== '');
}
