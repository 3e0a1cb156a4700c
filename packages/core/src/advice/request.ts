import { checkText, FLAG_REASONS } from '../checks';
import { FIGURE_REASONS } from '../figures';
import type { AdviceTask, GenerateOptions } from '../model';
import type { CheckedMemo, Flag } from '../records';
import type { MemoRequest, ModelCall } from '../tasks';

export type AdviceRequest = Omit<MemoRequest, 'task'>;

/** A request about one version of the memo. */
export interface VersionRequest extends AdviceRequest {
  currentMemo: CheckedMemo;
}

/** A version keeps its own language and headings, even if the memo's have changed since. */
export function buildVersionCall(
  task: AdviceTask,
  { notes, currentMemo, onProgress }: VersionRequest,
  options: GenerateOptions = {},
): ModelCall {
  return {
    task,
    notes,
    headings: currentMemo.sections.map(({ heading }) => ({ text: heading })),
    language: currentMemo.language,
    options: { ...options, currentMemo, onProgress },
  };
}

/** Whether `flag` marks a figure or name that the author never gave. */
export function isInventionFlag({ reason }: Flag): boolean {
  return reason === FIGURE_REASONS.notFound || reason === FLAG_REASONS.unknownName;
}

/** The figures and names in `text` that neither the notes nor the author's answers to flags hold. */
export function findInventions(text: string, { notes, language, options }: ModelCall): string[] {
  const { flags } = checkText(text, notes, language, options?.currentMemo);
  return flags.filter(isInventionFlag).map((flag) => flag.text);
}
