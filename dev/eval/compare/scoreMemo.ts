import { isUncoveredSection } from '@preread/core/formats';
import { detectLanguage } from '@preread/core/notes';
import type { Flag, MemoContent } from '@preread/core/records';
import { countWords } from '@preread/core/text';
import type { EvalCase } from './cases';

const LIST_NUMBER = /^\d{1,2}[.)] /gm;

/** Shares no code with the number guard, so that it can catch the guard's faults. */
function findDigitRuns(text: string): string[] {
  return text.match(/\d+(?:[.,]\d+)*/g) ?? [];
}

export function scoreMemo(
  { title, sections, flags = [] }: MemoContent & { flags?: Flag[] },
  { notes, language, plantedFigures }: EvalCase,
) {
  const bodies = sections.map(({ body }) => body).filter((body) => !isUncoveredSection(body));
  const text = [title, ...bodies].join('\n');
  const explainedRuns = new Set([notes, ...flags.map((flag) => flag.text)].flatMap(findDigitRuns));
  return {
    wordCount: countWords(text),
    isInLanguage: detectLanguage(text) === language,
    plantedCount: plantedFigures.length,
    missedFigures: plantedFigures.filter((figure) => !findDigitRuns(text).includes(figure)),
    unflaggedFigures: findDigitRuns(text.replace(LIST_NUMBER, '')).filter(
      (digitRun) => !explainedRuns.has(digitRun),
    ),
  };
}

export type MemoScore = ReturnType<typeof scoreMemo>;
