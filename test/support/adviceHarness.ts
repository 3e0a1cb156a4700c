import { askCoach } from '@preread/core/advice';
import { checkMemo } from '@preread/core/checks';
import { type BuiltinFormatKey, getFormatHeadings } from '@preread/core/formats';
import type { Language } from '@preread/core/records';
import { writeMemo } from '@preread/core/tasks';
import { createWriter } from '@preread/core/writer';
import { createRuleEngine } from '../../dev/engine';
import { createScriptedEngine } from './scriptedEngine';
import { buildPlainReply } from './writeTestMemo';

export function createRuleModel() {
  return createWriter(createRuleEngine());
}

/** The real writer over an engine that answers its first call with `slotTexts`. */
export function createScriptedModel(...slotTexts: string[]) {
  return createWriter(createScriptedEngine([buildPlainReply(slotTexts)]));
}

export function buildRequest(
  notes: string,
  formatKey: BuiltinFormatKey = 'board-update',
  language: Language = 'en',
) {
  return { notes, formatKey, language, headings: getFormatHeadings(formatKey, language) };
}

type Request = ReturnType<typeof buildRequest>;

/** A board update of `notes` with the given sections. The others are not covered. */
export function buildVersionRequest(
  notes: string,
  { summary = '', ask = '', results = '', risks = '', nextSteps = '' },
) {
  const request = buildRequest(notes);
  const bodies = [summary, ask, results, risks, nextSteps];
  const sections = request.headings.map(({ text }, index) => ({
    heading: text,
    body: bodies[index] ?? '',
  }));
  const currentMemo = checkMemo({
    content: { title: 'Update', sections },
    modelFlags: [],
    notes,
    language: 'en',
  });
  return { ...request, currentMemo };
}

/** Adds the version that the rule engine writes for `request`. */
export async function addWrittenVersion(request: Request) {
  return {
    ...request,
    currentMemo: await writeMemo(createRuleModel(), { ...request, task: 'memo' }),
  };
}

/** The names of the facts that the coach asks for, in order. */
export async function listMissingFacts(request: Request, excludedFactKeys: string[] = []) {
  const questions = await askCoach(createRuleModel(), request, excludedFactKeys);
  return questions.map(({ factKey }) => factKey.split(' ')[0]);
}
