import { splitQuote } from '@preread/core/advice';
import { LANGUAGE_PACKS } from '@preread/core/languages';
import type { Language } from '@preread/core/records';
import { foldText } from '@preread/core/text';
import type { ParsedLine, ParsedPrompt } from '../parsePrompt';

/** A model words these itself, so the language packs have no label for them. */
const ENGLISH_LABELS = {
  alternatives: 'Alternatives:',
  asOfTime: 'Status as of',
  burn: 'Monthly burn:',
  cash: 'Cash:',
  cashDate: 'Balance date:',
  commitments: 'Still owed from last time:',
  comparator: 'Comparison:',
  containment: 'Contained:',
  cost: 'Cost:',
  counterpart: 'Meeting with',
  currency: 'Currency:',
  decider: 'Decision maker:',
  dissent: 'Objections:',
  example: 'Example:',
  funding: 'Funding:',
  impact: 'Impact:',
  lead: 'The response is led by',
  missCause: 'Cause:',
  newDate: 'New date:',
  nextUpdate: 'Next update:',
  noticeDeadline: 'Notification:',
  outcome: 'Outcome sought:',
  period: 'Reporting period:',
  previousFigure: 'Previous period:',
  recommendation: 'Recommendation:',
  revenue: 'Revenue:',
  runway: 'Runway:',
  status: 'On track:',
  target: 'Target:',
  week: 'Reporting week:',
};

/** The words that turn an answer into a statement, or undefined when `question` has none. */
function findLabel(question: string, language: Language): string | undefined {
  const { facts, factLabels } = LANGUAGE_PACKS[language].advice;
  const { request, deadline, owner } = factLabels;
  const labelsByFact: Record<string, string | undefined> = {
    ...(language === 'en' ? ENGLISH_LABELS : {}),
    ...factLabels,
    decision: request,
    requestDate: deadline,
    actionOwner: owner,
    blockerOwner: owner,
    riskOwner: owner,
  };
  const [factName = ''] = Object.entries(facts).find(([, [text]]) => text === question) ?? [];
  return labelsByFact[factName];
}

function findSubject(lines: ParsedLine[], opening: string | null): ParsedLine | undefined {
  const words = foldText(opening?.replace('…', '').trim() ?? '');
  return words === '' ? undefined : lines.find(({ text }) => foldText(text).includes(words));
}

function mergeLines(lines: readonly ParsedLine[], language: Language): ParsedLine[] {
  const { request, deadline } = LANGUAGE_PACKS[language].advice.factLabels;
  const mergedLines: ParsedLine[] = [];
  lines.forEach((line, index) => {
    const { quote, question } = splitQuote(line.heading ?? '');
    const label = findLabel(question, language);
    const startsAnswer = line.heading !== lines[index - 1]?.heading;
    const text = label && startsAnswer ? `${label} ${line.text}` : line.text;
    // A deadline with no quote belongs to the request that the author gave just before it.
    const subject = findSubject(
      mergedLines,
      quote?.slice(1, -1) ?? (label === deadline ? request : null),
    );
    if (subject) subject.text = `${subject.text.replace(/\.$/, '')}${label ? '.' : ';'} ${text}`;
    else mergedLines.push({ ...line, text, heading: label && !quote ? null : line.heading });
  });
  return mergedLines;
}

/** Moves each answer to a coach question into the line that it completes, as a model would. */
export function mergeCoachAnswers(prompt: ParsedPrompt): ParsedPrompt {
  const blocks = prompt.blocks.map(({ label, lines }) => ({
    label,
    lines: mergeLines(lines, prompt.language),
  }));
  return { ...prompt, blocks };
}
