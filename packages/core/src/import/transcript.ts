import { collapseSpaces } from '../text';

const TIMESTAMP = String.raw`(?:\d{1,3}:)?\d{1,2}:\d{1,2}[.,]\d{1,3}`;
const TIMING_LINE = new RegExp(String.raw`^\s*${TIMESTAMP}\s*-->\s*${TIMESTAMP}`);
/** A cue number, or the UUID-based identifier that Teams writes. */
const CUE_IDENTIFIER = /^(?:\d+|[\da-f-]{36}[\d/-]*)$/i;
const VTT_HEADER = /^WEBVTT\b/i;
const VTT_METADATA = /^(?:NOTE|STYLE|REGION)\b/;
const VOICE_TAG = /<v(?:\.[\w.-]+)?\s([^<>]+)>/gi;
const STYLE_TAG =
  /<\/?(?:[bciuv]|rt|ruby)(?:\.[\w.-]+)?>|<\/?(?:font|lang)\b[^<>]*>|<\d[\d:]*\.\d{3}>|\{\\[^{}]*\}/gi;
const SPEAKER_PREFIX = /^(\p{L}[^:]{0,59}):\s+/u;
const ENTITY = /&(?:#(\d{1,5})|#x([\da-f]{1,4})|(amp|lt|gt|quot|apos|nbsp|lrm|rlm));/gi;
const NAMED_ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
  nbsp: ' ',
};

export interface Transcript {
  text: string;
  speakerCount: number;
}

interface TranscriptLine {
  text: string;
  /** False for text that was pasted around the cues. */
  isCueText: boolean;
}

function decodeEntities(text: string): string {
  return text.replace(ENTITY, (_entity, decimal?: string, hexadecimal?: string, name?: string) => {
    if (name) return NAMED_ENTITIES[name.toLowerCase()] ?? '';
    return String.fromCodePoint(decimal ? Number(decimal) : Number(`0x${hexadecimal}`));
  });
}

function removeCueMarkup(cueText: string): string {
  const plainText = cueText.replace(VOICE_TAG, ' $1: ').replace(STYLE_TAG, '');
  return collapseSpaces(decodeEntities(plainText)).trim();
}

/** Drops the header, metadata blocks, cue identifiers and timings. */
function extractTextLines(lines: readonly string[]): TranscriptLine[] {
  const textLines: TranscriptLine[] = [];
  let hasVttHeader = false;
  let block: 'none' | 'metadata' | 'cue' = 'none';
  for (const [index, line] of lines.entries()) {
    if (line === '') {
      block = 'none';
    } else if (TIMING_LINE.test(line)) {
      block = 'cue';
    } else if (
      block === 'none' &&
      (VTT_HEADER.test(line) || (hasVttHeader && VTT_METADATA.test(line)))
    ) {
      hasVttHeader = true;
      block = 'metadata';
    } else if (block !== 'metadata') {
      const canBeIdentifier = CUE_IDENTIFIER.test(line) || (hasVttHeader && block === 'none');
      const isIdentifier = canBeIdentifier && TIMING_LINE.test(lines[index + 1] ?? '');
      if (!isIdentifier) textLines.push({ text: line, isCueText: block === 'cue' });
    }
  }
  return textLines;
}

/** Converts WebVTT or SubRip to one line a speaker turn. Returns null when `text` has no cue. */
export function parseTranscript(text: string): Transcript | null {
  if (!text.includes('-->')) return null;
  const lines = text.split('\n').map((line) => line.trim());
  if (!lines.some((line) => TIMING_LINE.test(line))) return null;

  const turns: string[][] = [];
  const speakers = new Set<string>();
  let openTurn: { speaker: string | undefined; parts: string[] } | null = null;
  for (const line of extractTextLines(lines)) {
    if (!line.isCueText) {
      turns.push([line.text]);
      openTurn = null;
      continue;
    }
    const cueText = removeCueMarkup(line.text);
    if (cueText === '') continue;
    const [prefix = '', speaker] = SPEAKER_PREFIX.exec(cueText) ?? [];
    if (speaker) speakers.add(speaker);
    // Cues break mid-sentence, so a speaker's consecutive cues are joined.
    if (openTurn && (!speaker || speaker === openTurn.speaker)) {
      openTurn.parts.push(cueText.slice(prefix.length));
    } else {
      openTurn = { speaker, parts: [cueText] };
      turns.push(openTurn.parts);
    }
  }
  return { text: turns.map((parts) => parts.join(' ')).join('\n'), speakerCount: speakers.size };
}
