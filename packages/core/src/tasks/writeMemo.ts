import * as v from 'valibot';
import { checkMemo } from '../checks';
import type { GenerateOptions, LanguageModel, MemoTask } from '../model';
import type { CheckedMemo, Heading, Language } from '../records';
import { generateValidated } from './generateValidated';

export interface MemoRequest {
  task: MemoTask;
  notes: string;
  headings: readonly Heading[];
  language: Language;
  formatKey: string;
  /** The version on screen. Required by every task but `memo` and `regenerate`. */
  currentMemo?: CheckedMemo;
  onProgress?: GenerateOptions['onProgress'];
  signal?: AbortSignal;
}

const TextSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());
const MemoReplySchema = v.object({
  title: TextSchema,
  sections: v.array(v.object({ heading: v.string(), body: v.pipe(v.string(), v.trim()) })),
  flags: v.optional(v.array(v.object({ text: TextSchema, reason: TextSchema })), []),
});

function parseMemoReply(json: unknown, headings: readonly Heading[]) {
  const reply = v.parse(MemoReplySchema, json);
  const hasExpectedHeadings =
    reply.sections.length === headings.length &&
    reply.sections.every(({ heading }, index) => heading === headings[index]?.text);
  const hasText = reply.sections.some(({ body }) => body !== '');
  return hasExpectedHeadings && hasText ? reply : null;
}

/** A rewrite keeps its version's structure, even if the memo's format or language changed since. */
function getStructure({ task, currentMemo, headings, language, formatKey }: MemoRequest) {
  if (!currentMemo || task === 'memo' || task === 'regenerate') {
    return { headings, language, formatKey };
  }
  const versionHeadings = currentMemo.sections.map(
    ({ heading }) => headings.find(({ text }) => text === heading) ?? { text: heading },
  );
  const isSameFormat = versionHeadings.every(({ text }, index) => text === headings[index]?.text);
  return {
    headings: versionHeadings,
    language: currentMemo.language,
    formatKey: isSameFormat ? formatKey : undefined,
  };
}

/** Generates or refines a memo, then runs every check against the whole notes. */
export async function writeMemo(model: LanguageModel, request: MemoRequest): Promise<CheckedMemo> {
  const { task, notes, currentMemo, onProgress, signal } = request;
  const { headings, language, formatKey } = getStructure(request);
  const { title, sections, flags } = await generateValidated(
    model,
    { task, notes, headings, language, options: { formatKey, currentMemo, onProgress } },
    (json) => parseMemoReply(json, headings),
    signal,
  );
  const previewText = [title, ...sections.map(({ body }) => body)].join('\n');
  onProgress?.({ stage: 'checking', fraction: 1, previewText });
  return checkMemo({
    content: { title, sections },
    modelFlags: flags,
    notes,
    language,
    previous: currentMemo,
  });
}
