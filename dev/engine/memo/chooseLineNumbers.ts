import type { ParsedPrompt } from '../parsePrompt';
import { chooseSection } from './chooseSection';
import { MIN_USEFUL_SCORE } from './scoreStatement';
import { readStatements, sortByScore } from './statements';

/** Answers the selection prompt with the numbers of the best lines for each slot. */
export function chooseLineNumbers({ instructions, blocks, slots, language }: ParsedPrompt) {
  const maxLineCount = Number(/at most (\d+) lines/.exec(instructions)?.[1]);
  const lineNumbers = slots.map((): number[] => []);
  const statements = readStatements(blocks[0]?.lines ?? [], language);
  for (const statement of sortByScore(statements).slice(0, maxLineCount)) {
    if (statement.score >= MIN_USEFUL_SCORE) {
      lineNumbers[chooseSection(statement, slots).index]?.push(statement.lineIndex + 1);
    }
  }
  return lineNumbers.map((numbers) => numbers.join(','));
}
