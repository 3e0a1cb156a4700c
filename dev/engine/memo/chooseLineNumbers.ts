import type { ParsedPrompt } from '../parsePrompt';
import { chooseSection } from './chooseSection';
import { readStatements, sortByScore } from './statements';

/** Answers the selection prompt with the numbers of the best lines for each slot. */
export function chooseLineNumbers({ instructions, blocks, slots, language }: ParsedPrompt) {
  const maxLineCount = Number(/at most (\d+) lines/.exec(instructions)?.[1]);
  const lineNumbers = slots.map((): number[] => []);
  const statements = readStatements(blocks[0]?.lines ?? [], language);
  for (const statement of sortByScore(statements).slice(0, maxLineCount)) {
    if (statement.score > 0) {
      lineNumbers[chooseSection(statement, slots).index]?.push(statement.lineIndex + 1);
    }
  }
  return lineNumbers.map((numbers) => numbers.join(','));
}
