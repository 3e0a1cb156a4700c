import { getFormatHeadings } from '@preread/core/formats';
import { writeMemo } from '@preread/core/tasks';
import { createWriter } from '@preread/core/writer';
import { createEngine } from '@preread/mobile/device/model/createEngine';
import { createRuleEngine } from '../../dev/engine';
import { createFakeNativeEvents } from '../support/fakeNativeEvents';

const MEMO_REQUEST = {
  task: 'memo',
  notes: 'Revenue was 4.2M this quarter.\nWe ask the board to approve the lease by 14 March.',
  headings: getFormatHeadings('board-update', 'en'),
  language: 'en',
  formatKey: 'board-update',
};

/** A fake native module whose text comes from the rule engine. */
function createNativeModel({ refusesGuidedOutput = false }) {
  const events = createFakeNativeEvents();
  const ruleEngine = createRuleEngine();
  return {
    ...events,
    getContextSize: async () => 4096,
    countTokens: ruleEngine.countTokens,
    supportsLocale: () => true,
    cancelResponse() {},
    async startResponse({ requestId, fields, ...request }) {
      const isGuided = fields.length > 0;
      const { text } = await ruleEngine.generateResponse(
        isGuided ? { ...request, fields } : request,
      );
      const isRefused = isGuided && refusesGuidedOutput;
      const event = isRefused
        ? { state: 'failed', errorCode: 'refused' }
        : { state: 'complete', text };
      events.emit('onResponse', { requestId, ...event });
    },
  };
}

test.each([
  { path: 'guided output', platform: 'ios' },
  { path: 'plain text after a guided refusal', platform: 'ios', refusesGuidedOutput: true },
  { path: 'plain text', platform: 'android' },
])('the writer produces a memo through the $platform engine with $path', async (options) => {
  const writer = createWriter(createEngine(createNativeModel(options), options.platform));
  const { sections } = await writeMemo(writer, MEMO_REQUEST);
  expect(sections).toContainEqual(
    expect.objectContaining({ body: expect.stringContaining('4.2M') }),
  );
});
