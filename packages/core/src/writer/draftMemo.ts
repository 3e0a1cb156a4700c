import { getUncoveredSectionText, MAX_WORD_COUNT, TARGET_WORD_COUNT } from '../formats';
import { LANGUAGE_PACKS } from '../languages';
import { ModelError } from '../model';
import { analyzeNotes } from '../notes';
import type { Flag, MemoContent } from '../records';
import { countWords } from '../text';
import { fillSlots } from './fillSlots';
import { removeHalfSentences } from './halfSentences';
import { INSTRUCTIONS } from './instructions';
import { parseModelFlags } from './modelFlags';
import { planPrompt } from './planPrompt';
import { type Selection, selectLines } from './selectLines';
import { getSourceLines } from './sourceLines';
import type { PromptLine, SlotRequest } from './taskContext';
import { trimToWordLimit } from './wordLimit';
import type { WriterRun } from './writerRun';

/** Below `TARGET_WORD_COUNT`, because the headings count too and models overshoot. */
const REQUESTED_WORD_COUNT = 380;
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
    maxWords: MAX_WORD_COUNT,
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

/** Writes a memo from the notes. The app owns the headings, and the model fills their slots. */
export async function draftMemo(run: WriterRun, selection: Selection): Promise<MemoReply> {
  const { notes, headings, language } = run;
  const lines = await chooseLines(run, selection);
  const [titleText = '', ...sectionTexts] = await fillSlots(run, buildWriteRequest(run, lines));
  const flagsText = sectionTexts.pop() ?? '';
  if (sectionTexts.every((text) => text === '')) throw new ModelError('invalidOutput');

  const title = parseTitle(titleText);
  const fixedWordCount = countWords([title, ...headings.map(({ text }) => text)].join(' '));
  const bodies = trimToWordLimit(
    removeHalfSentences(sectionTexts, language).map(
      (body) => body || getUncoveredSectionText(language),
    ),
    TARGET_WORD_COUNT - fixedWordCount,
    analyzeNotes(notes, language).languages,
  );
  return {
    title,
    sections: headings.map(({ text }, index) => ({ heading: text, body: bodies[index] ?? '' })),
    flags: parseModelFlags(flagsText, notes, language),
  };
}
