import { CANNED_TITLE, createCannedModel } from '../../../../test/support/cannedModel';
import { getFormatHeadings } from '../formats';
import { ModelError } from '../model';
import { describeModelError, writeMemo } from '.';

const request = {
  task: 'memo',
  notes: 'Revenue was 14.2M and the deal closes 14 March.',
  headings: getFormatHeadings('board-update', 'en'),
  language: 'en',
  formatKey: 'board-update',
};

test('an invalid first reply is retried once', async () => {
  const model = createCannedModel();
  model.queueInvalidReply();
  expect((await writeMemo(model, request)).title).toBe(CANNED_TITLE);
  expect(model.calls.map(({ options }) => options.isRetry)).toEqual([false, true]);
});

test('two invalid replies give the message of the specification, with no third call', async () => {
  const model = createCannedModel();
  model.queueInvalidReply();
  model.queueFailure('invalidOutput');
  const message = await writeMemo(model, request).catch(describeModelError);
  expect(message).toBe("Couldn't produce a clean memo, try again.");
  expect(model.calls).toHaveLength(2);
});

const sections = request.headings.map(({ text }) => ({ heading: text, body: 'Text.' }));

test.each([
  ['an empty title', { title: ' ', sections }],
  ['a missing section', { title: 'Title', sections: sections.slice(1) }],
  ['reordered sections', { title: 'Title', sections: [...sections].reverse() }],
  ['no text', { title: 'Title', sections: sections.map((section) => ({ ...section, body: '' })) }],
  ['a JSON value of another type', null],
])('a reply with %s is retried', async (_, json) => {
  const model = createCannedModel();
  model.queueJson(json);
  await writeMemo(model, request);
  expect(model.calls).toHaveLength(2);
});

test('a refusal is not retried', async () => {
  const model = createCannedModel();
  model.queueFailure('refused');
  await expect(writeMemo(model, request)).rejects.toEqual(new ModelError('refused'));
  expect(model.calls).toHaveLength(1);
});

test('an abort cancels the model and rejects without waiting for its reply', async () => {
  const model = createCannedModel();
  const controller = new AbortController();
  model.queueDelayedReply();
  const result = writeMemo(model, { ...request, signal: controller.signal });
  controller.abort();
  await expect(result).rejects.toEqual(new ModelError('cancelled'));
  expect(model.cancelCount).toBe(1);
});

test('an abort after the reply does not cancel the next call', async () => {
  const model = createCannedModel();
  const controller = new AbortController();
  await writeMemo(model, { ...request, signal: controller.signal });
  controller.abort();
  expect(model.cancelCount).toBe(0);
});

test('an already aborted signal makes no call', async () => {
  const model = createCannedModel();
  const result = writeMemo(model, { ...request, signal: AbortSignal.abort() });
  await expect(result).rejects.toEqual(new ModelError('cancelled'));
  expect(model.calls).toHaveLength(0);
});

test('the number guard runs on the reply', async () => {
  const model = createCannedModel();
  model.queueMemo({ bodies: ['Revenue was 4.2M.'] });
  const { flags } = await writeMemo(model, request);
  expect(flags).toMatchObject([{ text: '4.2M', reason: 'Not found in notes' }]);
});

test("a refinement keeps the version's headings and language after the format changed", async () => {
  const model = createCannedModel();
  const currentMemo = await writeMemo(model, request);
  const headings = getFormatHeadings('decision-brief', 'de');
  const changes = { headings, language: 'de', formatKey: 'decision-brief' };
  const memo = await writeMemo(model, { ...request, ...changes, task: 'tighten', currentMemo });
  expect(memo).toMatchObject({ language: 'en', sections: currentMemo.sections });
});

test('the message for an unknown error does not quote it', () => {
  expect(describeModelError(new Error('cash 11.8M'))).not.toContain('11.8M');
});
