import { LANGUAGE_PACKS } from '@preread/core/languages';
import type { EngineRequest } from '@preread/core/model';
import { type Language, LANGUAGES } from '@preread/core/records';

export interface ParsedLine {
  text: string;
  heading: string | null;
  /** False for the first line after a heading or after omitted lines. */
  followsPreviousLine: boolean;
}

export interface ParsedSlot {
  label: string;
  hint: string;
  maxWords: number | null;
}

export interface ParsedPrompt {
  instructions: string;
  language: Language;
  blocks: { label: string; lines: ParsedLine[] }[];
  slots: ParsedSlot[];
}

const ROW_PATTERN = /^(\S+) ?(.*)$/gm;

function parseSlot(row: string): ParsedSlot {
  const [label = '', ...columns] = row.split(' | ');
  const wordLimit = columns.at(-1)?.match(/^≤ (\d+) \p{L}+$/u);
  if (wordLimit) columns.pop();
  return { label, hint: columns[0] ?? '', maxWords: wordLimit ? Number(wordLimit[1]) : null };
}

/** Reads the writer's prompt back, so that the rule engine knows no more than a real model. */
export function parsePrompt({ instructions, prompt }: EngineRequest): ParsedPrompt {
  const blocks: ParsedPrompt['blocks'] = [];
  const slots: ParsedSlot[] = [];
  let heading: string | null = null;
  let followsPreviousLine = false;
  for (const [, prefix = '', text = ''] of prompt.matchAll(ROW_PATTERN)) {
    if (prefix === '#') {
      blocks.push({ label: text, lines: [] });
      heading = null;
    } else if (prefix === '##') {
      heading = text || null;
    } else if (prefix.endsWith('>')) {
      blocks.at(-1)?.lines.push({ text, heading, followsPreviousLine });
    } else if (prefix.startsWith('[')) {
      slots.push(parseSlot(text));
    }
    followsPreviousLine = prefix.endsWith('>');
  }
  const language = LANGUAGES.find((code) =>
    prompt.endsWith(LANGUAGE_PACKS[code].prompts.languageRule),
  );
  // The last block is the list of slots.
  return { instructions, language: language ?? 'en', blocks: blocks.slice(0, -1), slots };
}
