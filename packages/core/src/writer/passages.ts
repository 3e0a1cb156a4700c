import { splitSentences } from '../text';
import { batchByTokens, estimateTokens, truncateToTokens } from './tokenBudget';

function splitOversizedText(text: string, maxTokens: number): string[] {
  const pieces: string[] = [];
  for (let remainder = text; remainder !== '';) {
    const piece = truncateToTokens(remainder, maxTokens);
    pieces.push(piece);
    remainder = remainder.slice(piece.length);
  }
  return pieces;
}

/** The sentences of `body`, each with the whitespace before it, so that they concatenate to it. */
export function splitIntoSegments(body: string): string[] {
  return splitSentences(body).map(({ end }, index, sentences) =>
    body.slice(sentences[index - 1]?.end ?? 0, end),
  );
}

/** Splits `body` into passages of at most `maxTokens`, between sentences where it can. */
export function splitIntoPassages(body: string, maxTokens: number): string[] {
  const pieces = splitIntoSegments(body).flatMap((text) => splitOversizedText(text, maxTokens));
  const batches = batchByTokens(pieces, (piece) => estimateTokens(piece), maxTokens);
  return batches.map((batch) => batch.join(''));
}
