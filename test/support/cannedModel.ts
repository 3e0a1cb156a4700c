import { getUncoveredSectionText } from '@preread/core/formats';
import {
  type LanguageModel,
  ModelError,
  type ModelErrorCode,
  type ModelStatus,
} from '@preread/core/model';
import type { Flag } from '@preread/core/records';
import type { ModelCall } from '@preread/core/tasks';

type Responder = (call: ModelCall) => string | Promise<string>;

/** Sections without an entry in `bodies` get the "not covered" line. */
interface CannedMemo {
  title?: string;
  bodies?: readonly string[];
  flags?: readonly Flag[];
}

export interface CannedModel extends LanguageModel {
  status: ModelStatus;
  readonly calls: ModelCall[];
  cancelCount: number;
  /** Each `queue` method scripts one call. Calls consume the queue in order. */
  queueMemo(memo: CannedMemo): void;
  queueJson(json: unknown): void;
  queueInvalidReply(): void;
  queueFailure(code: ModelErrorCode): void;
  /** The call stays pending, even after `cancel`, until the test calls `release`. */
  queueDelayedReply(memo?: CannedMemo): { release(): void };
}

export const CANNED_TITLE = 'Results are in line with the notes';
const DEFAULT_BODY_LENGTH = 400;

function buildMemoJson({ notes, headings, language }: ModelCall, memo: CannedMemo): string {
  const { title = CANNED_TITLE, bodies = [notes.slice(0, DEFAULT_BODY_LENGTH)], flags = [] } = memo;
  const sections = headings.map(({ text }, index) => ({
    heading: text,
    body: bodies[index] ?? getUncoveredSectionText(language),
  }));
  return JSON.stringify({ title, sections, flags });
}

/**
 * A `LanguageModel` with scripted replies. With an empty queue it delegates to `fallbackModel`,
 * or else returns a memo whose first section repeats the start of the notes.
 */
export function createCannedModel(fallbackModel?: LanguageModel): CannedModel {
  const queue: Responder[] = [];
  const respondByDefault: Responder = (call) =>
    fallbackModel?.generate(call.task, call.notes, call.headings, call.language, call.options) ??
    buildMemoJson(call, {});

  const model: CannedModel = {
    status: 'available',
    calls: [],
    cancelCount: 0,
    isAvailable: async () =>
      model.status === 'available' || model.status === 'disabled' ? model.status : 'unavailable',
    getStatus: async () => model.status,
    async downloadModel() {
      model.status = 'available';
    },
    async generate(task, notes, headings, language, options) {
      const call = { task, notes, headings, language, options };
      model.calls.push(call);
      const respond = queue.shift() ?? respondByDefault;
      return respond(call);
    },
    cancel() {
      model.cancelCount += 1;
      fallbackModel?.cancel();
    },
    queueMemo: (memo) => queue.push((call) => buildMemoJson(call, memo)),
    queueJson: (json) => queue.push(() => JSON.stringify(json)),
    queueInvalidReply: () => queue.push(() => '{"title": "Unterminated'),
    queueFailure: (code) => queue.push(() => Promise.reject(new ModelError(code))),
    queueDelayedReply(memo) {
      let release = () => {};
      const released = new Promise<void>((resolve) => {
        release = resolve;
      });
      queue.push(async (call) => {
        await released;
        return memo ? buildMemoJson(call, memo) : respondByDefault(call);
      });
      return { release };
    },
  };
  return model;
}
