import { generateMemo, launchApp, pressButton, typeText } from './appDriver';
import { createTestServices, type TestServices } from './testServices';

export const MEMO_TITLE = 'Revenue and cash held';
export const REVENUE_SENTENCE = 'Revenue was 4.2M.';
export const MEMO_NOTES = [
  'revenue came in at 4.2M',
  'cash 11.8M, unaudited',
  'ask: approve 1.5M for the warehouse',
].join('\n');

/** Launches the app and opens a memo whose Summary the model wrote as `summary`. */
export async function launchWithMemo(
  summary = REVENUE_SENTENCE,
  notes = MEMO_NOTES,
  services = createTestServices(),
) {
  await launchApp(services);
  queueSummary(services, summary);
  await generateMemo(notes);
  return services;
}

export function queueSummary({ languageModel }: TestServices, summary: string) {
  languageModel.queueMemo({ title: MEMO_TITLE, bodies: [summary] });
}

export const reopenMemo = () => pressButton(new RegExp(`^${MEMO_TITLE}`));

export async function chooseMenuAction(title: string) {
  await pressButton('More actions');
  await pressButton(title);
}

/** Leaves the editor open. */
export async function editSummary(summary: string) {
  await pressButton('Edit');
  await typeText('Summary', summary);
}
