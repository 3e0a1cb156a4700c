import { getFormatHeadings } from '@preread/core/formats';
import { type Engine, ModelError } from '@preread/core/model';
import type { CheckedMemo, MemoContent } from '@preread/core/records';
import { writeMemo } from '@preread/core/tasks';
import { createWriter } from '@preread/core/writer';
import { recordCalls } from '../../engine';
import { writeByMapReduce, writeInOneCall } from './baselines';
import type { EvalCase } from './cases';
import { type MemoScore, scoreMemo } from './scoreMemo';

const PHONE_SECONDS_PER_INPUT_TOKEN = 0.0006;
const PHONE_OUTPUT_TOKENS_PER_SECOND = 30;

function runWriterTask(engine: Engine, evalCase: EvalCase, currentMemo?: CheckedMemo) {
  const headings = getFormatHeadings(evalCase.formatKey, evalCase.language);
  return writeMemo(createWriter(engine), {
    ...evalCase,
    headings,
    currentMemo,
    task: currentMemo ? 'halve' : 'memo',
  });
}

export type Method = 'preread' | 'map-reduce' | 'single';
type MethodRunner = (engine: Engine, evalCase: EvalCase) => Promise<MemoContent | CheckedMemo>;

const METHODS: Record<Method, MethodRunner> = {
  preread: runWriterTask,
  'map-reduce': writeByMapReduce,
  single: writeInOneCall,
};

export interface MethodResult extends Partial<MemoScore> {
  file: string;
  characterCount: number;
  method: Method;
  ok: boolean;
  seconds: number;
  phoneSeconds: number;
  callCount: number;
  inputTokens: number;
  outputTokens: number;
  /** The share of the words that Halve length kept. Not part of the time or the tokens. */
  halveRatio?: number;
  memo: MemoContent | null;
}

function ignoreModelError(error: unknown): null {
  if (error instanceof ModelError && error.code !== 'unavailable') return null;
  throw error;
}

export async function runMethod(
  method: Method,
  engine: Engine,
  evalCase: EvalCase,
): Promise<MethodResult> {
  const recordingEngine = recordCalls(engine);
  const { calls } = recordingEngine;
  const startTime = performance.now();
  const memo = await METHODS[method](recordingEngine, evalCase).catch(ignoreModelError);
  const seconds = (performance.now() - startTime) / 1000;
  const inputTokens = calls.reduce((sum, call) => sum + call.inputTokens, 0);
  const outputTokens = calls.reduce((sum, call) => sum + call.outputTokens, 0);
  const result: MethodResult = {
    file: evalCase.file,
    characterCount: evalCase.notes.length,
    method,
    ok: memo !== null,
    seconds,
    phoneSeconds:
      inputTokens * PHONE_SECONDS_PER_INPUT_TOKEN + outputTokens / PHONE_OUTPUT_TOKENS_PER_SECOND,
    callCount: calls.length,
    inputTokens,
    outputTokens,
    ...(memo && scoreMemo(memo, evalCase)),
    memo,
  };
  if (!memo || !('wordCount' in memo)) return result;
  const halvedMemo = await runWriterTask(engine, evalCase, memo).catch(ignoreModelError);
  return { ...result, halveRatio: (halvedMemo ?? memo).wordCount / memo.wordCount };
}
