import { sliceSpan, type TextSpan } from './textSpan';

const BOUNDARY = /[\r\n]|(?<!\b(?:\d\d?|kr|Mio|ca|kl|mill))[.!?](?=\s)/g;

export function splitSentences(text: string): TextSpan[] {
  const sentences: TextSpan[] = [];
  let start = 0;
  for (const end of [...[...text.matchAll(BOUNDARY)].map(({ index }) => index + 1), text.length]) {
    const untrimmed = text.slice(start, end);
    const trimmedStart = end - untrimmed.trimStart().length;
    const trimmedEnd = start + untrimmed.trimEnd().length;
    if (trimmedStart < trimmedEnd) sentences.push(sliceSpan(text, trimmedStart, trimmedEnd));
    start = end;
  }
  return sentences;
}
