import { getFormatHeadings, TARGET_WORD_COUNT } from '@preread/core/formats';
import { LANGUAGE_PACKS } from '@preread/core/languages';
import { type Engine, type EngineRequest, ModelError } from '@preread/core/model';
import type { Heading, Language, MemoContent } from '@preread/core/records';
import { TEMPERATURE } from '@preread/core/writer';
import { CONTEXT_SIZE, countTextTokens, getInputText } from '../../engine/tokenizer';
import type { EvalCase } from './cases';

const CHUNK_LENGTH = 6400;
const CHUNK_OVERLAP = 0.05 * CHUNK_LENGTH;
const MAX_SUMMARY_TOKENS = 600;
const MAX_MEMO_TOKENS = 1100;
const SUMMARY_HEADINGS = ['Key figures', 'Decisions', 'Risks', 'Next steps'].map((text) => ({
  text,
}));

const FORMAT_RULE = 'Start each part on a new line with its marker, from [s1] on.';
const SUMMARY_INSTRUCTIONS = `Summarise this part of a meeting concisely. Keep its figures, dates and names exact. ${FORMAT_RULE}`;
const MEMO_INSTRUCTIONS = `Write a formal board memo of at most ${TARGET_WORD_COUNT} words from these notes. Keep figures and dates exact, and invent nothing. ${FORMAT_RULE}`;

function buildPrompt(text: string, headings: readonly Heading[], language: Language): string {
  const { notesLabel, answerLabel, titleLabel, languageRule } = LANGUAGE_PACKS[language].prompts;
  const noteRows = text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => `> ${line}`);
  const partRows = [{ text: titleLabel }, ...headings].map(
    ({ text: label, hint }: Heading, index) =>
      `[s${index + 1}] ${hint ? `${label} | ${hint}` : label}`,
  );
  return [
    `# ${notesLabel}`,
    ...noteRows,
    '',
    `# ${answerLabel}`,
    ...partRows,
    '',
    languageRule,
  ].join('\n');
}

function buildMemoRequest(text: string, { formatKey, language }: EvalCase): EngineRequest {
  const prompt = buildPrompt(text, getFormatHeadings(formatKey, language), language);
  return {
    instructions: MEMO_INSTRUCTIONS,
    prompt,
    maxOutputTokens: MAX_MEMO_TOKENS,
    temperature: TEMPERATURE,
    locale: LANGUAGE_PACKS[language].locale,
  };
}

function splitReply(reply: string): string[] {
  return reply
    .replace(/\[END\]/i, '')
    .split(/\[s\d+\]/i)
    .map((part) => part.trim());
}

export function splitIntoChunks(text: string): string[] {
  const chunks = [text.slice(0, CHUNK_LENGTH)];
  for (let end = CHUNK_LENGTH; end < text.length; end += CHUNK_LENGTH - CHUNK_OVERLAP) {
    chunks.push(text.slice(end - CHUNK_OVERLAP, end - CHUNK_OVERLAP + CHUNK_LENGTH));
  }
  return chunks;
}

export async function fitsOneCall(engine: Engine, evalCase: EvalCase): Promise<boolean> {
  const inputText = getInputText(buildMemoRequest(evalCase.notes, evalCase));
  const inputTokens = (await engine.countTokens(inputText)) ?? countTextTokens(inputText);
  return inputTokens + MAX_MEMO_TOKENS <= CONTEXT_SIZE;
}

export async function writeInOneCall(engine: Engine, evalCase: EvalCase): Promise<MemoContent> {
  const { text } = await engine.generateResponse(buildMemoRequest(evalCase.notes, evalCase));
  const [, title, ...bodies] = splitReply(text);
  if (!title || bodies.length === 0) throw new ModelError('invalidOutput');
  const headings = getFormatHeadings(evalCase.formatKey, evalCase.language);
  return {
    title,
    sections: headings.map((heading, index) => ({
      heading: heading.text,
      body: bodies[index] ?? '',
    })),
  };
}

/** Summarises each chunk, again while the summaries overflow, then writes from the summaries. */
export async function writeByMapReduce(engine: Engine, evalCase: EvalCase): Promise<MemoContent> {
  const chunks = splitIntoChunks(evalCase.notes);
  if (chunks.length === 1 && (await fitsOneCall(engine, evalCase)))
    return writeInOneCall(engine, evalCase);

  const summaries: string[] = [];
  for (const chunk of chunks) {
    const { text } = await engine.generateResponse({
      ...buildMemoRequest(chunk, evalCase),
      instructions: SUMMARY_INSTRUCTIONS,
      prompt: buildPrompt(chunk, SUMMARY_HEADINGS, evalCase.language),
      maxOutputTokens: MAX_SUMMARY_TOKENS,
    });
    summaries.push(splitReply(text).join('\n'));
  }
  const summarizedCase = { ...evalCase, notes: summaries.join('\n') };
  const writeFromSummaries = (await fitsOneCall(engine, summarizedCase))
    ? writeInOneCall
    : writeByMapReduce;
  return writeFromSummaries(engine, summarizedCase);
}
