/** The window that plans must fit, and the correction of the estimate for this engine. */
export interface TokenBudget {
  windowSize: number;
  /** Measured tokens per estimated token. 1 where the engine has no token counter. */
  calibration: number;
}

/** Deliberately high: the phones' tokenizers spend a token per digit and up to four per emoji. */
function getCodeUnitCost(code: number): number {
  if (code >= 0x61 && code <= 0x7a) return 0.28; // a-z
  if (code === 0x20) return 0.15; // space
  if (code >= 0x41 && code <= 0x5a) return 0.7; // A-Z
  if (code >= 0x30 && code <= 0x39) return 1.2; // 0-9
  return code < 0x800 ? 1 : 2; // one or two UTF-8 bytes, or more
}

export function estimateTokens(text: string, calibration = 1): number {
  let tokenCount = 0;
  for (let index = 0; index < text.length; index += 1) {
    tokenCount += getCodeUnitCost(text.charCodeAt(index));
  }
  return Math.ceil(tokenCount * calibration);
}

/** The longest prefix of `text` within `maxTokens`, cut at a space where there is one. */
export function truncateToTokens(text: string, maxTokens: number): string {
  let tokenCount = 0;
  let length = 0;
  for (const character of text) {
    tokenCount += getCodeUnitCost(character.charCodeAt(0)) * character.length;
    if (tokenCount > maxTokens) {
      const spaceIndex = text.lastIndexOf(' ', length);
      return text.slice(0, spaceIndex > 0 ? spaceIndex : length);
    }
    length += character.length;
  }
  return text;
}

/** Splits `items` into consecutive batches of at most `maxTokens`. An oversized item stands alone. */
export function batchByTokens<Item>(
  items: readonly Item[],
  getTokenCount: (item: Item, index: number) => number,
  maxTokens: number,
): Item[][] {
  const batches: Item[][] = [];
  let batchTokens = 0;
  for (const [index, item] of items.entries()) {
    const itemTokens = getTokenCount(item, index);
    const batch = batches.at(-1);
    if (batch && batchTokens + itemTokens <= maxTokens) {
      batch.push(item);
      batchTokens += itemTokens;
    } else {
      batches.push([item]);
      batchTokens = itemTokens;
    }
  }
  return batches;
}
