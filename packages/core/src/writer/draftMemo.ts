import { getUncoveredSectionText, TARGET_WORD_COUNT } from '../formats';
import { LANGUAGE_PACKS } from '../languages';
import { ModelError } from '../model';
import { analyzeNotes } from '../notes';
import type { Flag, MemoContent } from '../records';
import { countWords } from '../text';
import { fillSlots } from './fillSlots';
import { removeHalfSentences } from './halfSentences';
import { INSTRUCTIONS } from './instructions';
import { planPrompt } from './planPrompt';
import { type Selection, selectLines } from './selectLines';
import { getSourceLines } from './sourceLines';
import type { PromptLine, SlotRequest } from './taskContext';
import { trimToWordLimit } from './wordLimit';
import type { WriterRun } from './writerRun';

/** Below `TARGET_WORD_COUNT`, because models overshoot. */
const REQUESTED_WORD_COUNT = 380;
const RESERVED_WORD_COUNT = 520;
const MAX_TITLE_WORDS = 30;

export type MemoReply = MemoContent & { flags: Flag[] };

function buildWriteRequest({ headings, language }: WriterRun, lines: PromptLine[]): SlotRequest {
  const { prompts } = LANGUAGE_PACKS[language];
  return {
    instructions: `${INSTRUCTIONS.write}\nWrite at most ${REQUESTED_WORD_COUNT} words, and never pad.`,
    blocks: [{ label: prompts.notesLabel, lines }],
    slots: [
      { label: prompts.titleLabel, hint: prompts.titleHint },
      ...headings.map(({ text, hint }) => ({ label: text, hint })),
      { label: prompts.flagsLabel, hint: prompts.flagsHint, isOptional: true },
    ],
    maxWords: RESERVED_WORD_COUNT,
  };
}

async function chooseLines(run: WriterRun, selection: Selection): Promise<PromptLine[]> {
  const sourceLines = getSourceLines(run.notes, run.language);
  const allLines = sourceLines.map((line) => ({ ...line, priority: line.importance }));
  const plan = planPrompt(buildWriteRequest(run, allLines), run.language, run.budget);
  return plan.omittedLineCount === 0 ? allLines : selectLines(run, selection, sourceLines);
}

function parseTitle(titleText: string): string {
  const [firstRow = ''] = titleText.split('\n');
  const title = firstRow.replace(/^["“„«] ?([^"“”«»]+?) ?["”“»]$/, '$1');
  if (title === '' || countWords(title) > MAX_TITLE_WORDS) throw new ModelError('invalidOutput');
  return title;
}

/** Parses rows of `quote = reason`. The checks later drop a flag that does not quote the notes. */
function parseFlags(flagsText: string): Flag[] {
  return [...flagsText.matchAll(/^(?:[-•*] )?(.*\S) *= *(\S.*)$/gm)].map(
    ([, text = '', reason = '']) => ({
      text,
      reason: reason.charAt(0).toUpperCase() + reason.slice(1),
    }),
  );
}

/** Writes a memo from the notes. The app owns the headings, and the model fills their slots. */
export async function draftMemo(run: WriterRun, selection: Selection): Promise<MemoReply> {
  const { notes, headings, language } = run;
  const lines = await chooseLines(run, selection);
  const [titleText = '', ...sectionTexts] = await fillSlots(run, buildWriteRequest(run, lines));
  const flagsText = sectionTexts.pop() ?? '';
  if (sectionTexts.every((text) => text === '')) throw new ModelError('invalidOutput');

  const title = parseTitle(titleText);
  const bodies = trimToWordLimit(
    removeHalfSentences(sectionTexts, notes, language).map(
      (body) => body || getUncoveredSectionText(language),
    ),
    TARGET_WORD_COUNT - countWords(title),
    analyzeNotes(notes, language).languages,
  );
  return {
    title,
    sections: headings.map(({ text }, index) => ({ heading: text, body: bodies[index] ?? '' })),
    flags: parseFlags(flagsText),
  };
}
