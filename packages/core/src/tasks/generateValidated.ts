import {
  type GenerateOptions,
  isModelError,
  type LanguageModel,
  ModelError,
  type ModelTask,
} from '../model';
import type { Heading, Language } from '../records';

/** The arguments of `LanguageModel.generate`. */
export interface ModelCall {
  task: ModelTask;
  notes: string;
  headings: readonly Heading[];
  language: Language;
  options?: GenerateOptions;
}

/** Receives the reply's parsed JSON. Returns null, or throws, when it is invalid. */
type ReplyParser<Result> = (json: unknown) => Result | null;

/** Rejects as soon as `signal` aborts, without waiting for the model to acknowledge it. */
function generateUntilAborted(
  model: LanguageModel,
  { task, notes, headings, language, options }: ModelCall,
  signal?: AbortSignal,
): Promise<string> {
  if (signal?.aborted) return Promise.reject(new ModelError('cancelled'));
  return new Promise((resolve, reject) => {
    const handleAbort = () => {
      reject(new ModelError('cancelled'));
      model.cancel();
    };
    signal?.addEventListener('abort', handleAbort);
    model
      .generate(task, notes, headings, language, options)
      .finally(() => signal?.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}

function parseReply<Result>(reply: string, parse: ReplyParser<Result>): Result | null {
  try {
    return parse(JSON.parse(reply));
  } catch {
    // The cause is discarded because a parser's message can quote the notes.
    return null;
  }
}

/** Calls the model and validates its reply. Invalid output gets exactly one retry. */
export async function generateValidated<Result>(
  model: LanguageModel,
  call: ModelCall,
  parse: ReplyParser<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  async function runAttempt(isRetry: boolean): Promise<Result> {
    const options = { ...call.options, isRetry };
    const reply = await generateUntilAborted(model, { ...call, options }, signal);
    const result = parseReply(reply, parse);
    if (result === null) throw new ModelError('invalidOutput');
    return result;
  }

  try {
    return await runAttempt(false);
  } catch (error) {
    if (!isModelError(error, 'invalidOutput')) throw error;
    return runAttempt(true);
  }
}
