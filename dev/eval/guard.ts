import { FIGURE_REASONS, guardFigures } from '@preread/core/figures';
import { analyzeNotes } from '@preread/core/notes';
import { LanguageSchema } from '@preread/core/records';
import { readFileSync } from 'node:fs';
import * as v from 'valibot';

const GuardCaseSchema = v.object({
  id: v.union([v.string(), v.number()]),
  language: LanguageSchema,
  notes: v.string(),
  text: v.string(),
});
const GuardLineSchema = v.pipe(v.string(), v.parseJson(), GuardCaseSchema);
type GuardCase = v.InferOutput<typeof GuardCaseSchema>;

/** Runs the app's number guard, without the other checks, on one case. */
export function guardCase({ language, notes, text }: Omit<GuardCase, 'id'>) {
  const guarded = guardFigures(text, analyzeNotes(notes, language).figureIndex, language);
  const flags = guarded.results.flatMap(({ span, verdict }) =>
    verdict === 'found' ? [] : [{ text: span.text, reason: FIGURE_REASONS[verdict] }],
  );
  return { text: guarded.text, flags };
}

function readCases(path: string): GuardCase[] {
  const lines = new TextDecoder().decode(readFileSync(path)).split('\n');
  return lines.flatMap((line, lineIndex) => {
    if (line.trim() === '') return [];
    const result = v.safeParse(GuardLineSchema, line);
    if (!result.success) throw new Error(`${path}:${lineIndex + 1}: ${v.summarize(result.issues)}`);
    return [result.output];
  });
}

/** `eval guard FILE.jsonl` prints `{id, text, flags}` for each case, one a line. */
export function runGuardCommand(args: string[]): void {
  const [path] = args;
  if (!path || args.length > 1) throw new Error('Usage: npm run -s eval -- guard FILE.jsonl');
  for (const { id, ...input } of readCases(path)) {
    console.log(JSON.stringify({ id, ...guardCase(input) }));
  }
}
