import { parseArgs } from 'node:util';
import type { Engine } from '@preread/core/model';
import { INSTRUCTIONS } from '@preread/core/writer';
import { createEngine } from '../../engine';
import { fitsOneCall } from './baselines';
import { buildSampleCases, plantFacts, readFileCase } from './cases';
import { type MethodResult, runMethod } from './runMethod';
import { LONG_NOTES_LENGTH, summarizeResults } from './summarizeResults';

function disableGuidedOutput(engine: Engine): Engine {
  return {
    ...engine,
    getCapabilities: async () => ({
      ...(await engine.getCapabilities()),
      supportsGuidedOutput: false,
    }),
  };
}

/** The rule engine knows only the writer's requests, so a baseline's is reworded as one. */
function adaptRuleEngine(engine: Engine): Engine {
  return {
    ...engine,
    generateResponse: (request) =>
      engine.generateResponse({
        ...request,
        instructions: INSTRUCTIONS.write,
        prompt: request.prompt.replace(/\n\n.*$/, '\n[last] Unclear points$&'),
      }),
  };
}

/** `--plant` adds known facts to long English notes. `--plain` forces the plain-text path. */
export async function runCompareCommand(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { json: { type: 'boolean' }, plant: { type: 'boolean' }, plain: { type: 'boolean' } },
  });
  const modelUrl = process.env.MODEL_URL;
  const engine = createEngine(modelUrl);
  const writerEngine = values.plain ? disableGuidedOutput(engine) : engine;
  const baselineEngine = modelUrl ? engine : adaptRuleEngine(engine);
  const sourceCases =
    positionals.length > 0 ? await Promise.all(positionals.map(readFileCase)) : buildSampleCases();

  const results: MethodResult[] = [];
  for (const sourceCase of sourceCases) {
    const shouldPlant = values.plant && sourceCase.notes.length > LONG_NOTES_LENGTH;
    const evalCase = shouldPlant ? plantFacts(sourceCase) : sourceCase;
    results.push(await runMethod('preread', writerEngine, evalCase));
    results.push(await runMethod('map-reduce', baselineEngine, evalCase));
    if (await fitsOneCall(engine, evalCase))
      results.push(await runMethod('single', baselineEngine, evalCase));
  }
  const summary = { Engine: modelUrl ?? 'rule-based stand-in', ...summarizeResults(results) };
  console.log(JSON.stringify(values.json ? results : summary, null, 2));
}
