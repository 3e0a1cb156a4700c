import { MARKER_PATTERN } from './promptFormat';

export interface ReplySlot {
  text: string;
  /** True once the reply has moved past this slot, which proves that its text was not cut. */
  isClosed: boolean;
}

/** By slot index, in the order of the reply. */
export type ReplySlots = ReadonlyMap<number, ReplySlot>;

/** `"s2": "text"` or `"s2": [1, 2]`, where the closing quote or bracket may still be missing. */
const JSON_FIELD_PATTERN = /"s(\d{1,2})"\s*:\s*(?:"((?:[^"\\]|\\.)*)("?)|\[([\d\s,]*)(\]?))/g;
const JSON_ESCAPE_PATTERN = /\\(?:u([\da-f]{4})|(.))/gi;
const CONTROL_ESCAPES: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };

function unescapeJson(text: string): string {
  return text.replace(JSON_ESCAPE_PATTERN, (_, hex: string | undefined, character: string) =>
    hex ? String.fromCharCode(parseInt(hex, 16)) : (CONTROL_ESCAPES[character] ?? character),
  );
}

/** Scans instead of using `JSON.parse`, because a streamed reply is incomplete JSON. */
function parseGuidedReply(reply: string): ReplySlots {
  const slots = new Map<number, ReplySlot>();
  for (const [, slotNumber, string, quote, numbers, bracket] of reply.matchAll(
    JSON_FIELD_PATTERN,
  )) {
    const slotIndex = Number(slotNumber) - 1;
    if (slots.has(slotIndex)) break;
    const text = numbers ?? unescapeJson(string ?? '');
    slots.set(slotIndex, { text, isClosed: Boolean(quote || bracket) });
  }
  return slots;
}

function parsePlainReply(reply: string): ReplySlots {
  const slots = new Map<number, ReplySlot>();
  const markers = [...reply.matchAll(MARKER_PATTERN)];
  for (const [markerIndex, marker] of markers.entries()) {
    const [markerText, slotNumber] = marker;
    const slotIndex = Number(slotNumber) - 1;
    const isEndMarker = slotNumber === undefined;
    if (isEndMarker || slots.has(slotIndex)) break;
    const nextMarker = markers[markerIndex + 1];
    const text = reply.slice(marker.index + markerText.length, nextMarker?.index);
    slots.set(slotIndex, { text, isClosed: nextMarker !== undefined });
  }
  return slots;
}

/** Reads a whole or partial reply. Text outside the slots is ignored. */
export function parseReply(reply: string, isGuided: boolean): ReplySlots {
  return isGuided ? parseGuidedReply(reply) : parsePlainReply(reply);
}
