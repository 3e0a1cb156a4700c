import * as fc from 'fast-check';
import { createScriptedEngine } from '../../../../test/support/scriptedEngine';
import {
  buildBoardReply,
  getMemoText,
  writeTestMemo,
} from '../../../../test/support/writeTestMemo';
import { parseReply } from './parseReply';
import { buildPrompt } from './promptFormat';

const PARAMETERS = { seed: 2027, numRuns: 200 };
const MARKUP = [
  '[s1]',
  '[s2]',
  '[ S3 ]',
  '[s99]',
  '[END]',
  '[e```nd]',
  '```',
  '\n',
  '\r',
  '\u2028',
];
const hostileText = fc
  .array(fc.oneof(fc.constantFrom(...MARKUP, '"s1":"', '\\', '# '), fc.string({ unit: 'binary' })))
  .map((pieces) => pieces.join(''));

test('guided slots are read back exactly, whatever they hold', () => {
  const property = fc.property(hostileText, hostileText, (first, second) => {
    const slots = parseReply(JSON.stringify({ s1: first, s2: second }), true);
    expect([...slots.values()]).toEqual([
      { text: first, isClosed: true },
      { text: second, isClosed: true },
    ]);
  });
  fc.assert(property, PARAMETERS);
});

test.each([
  ['plain', false, '[s1] Cash is 11.8M.\n[s2] Debt is 4.2M.\n[END]'],
  ['guided', true, '{"s1": "Cash is \\"11.8M\\".", "s2": "Debt is 4.2M."}'],
])('no prefix of a %s reply closes a slot with part of its text', (_, isGuided, reply) => {
  const completeSlots = parseReply(reply, isGuided);
  for (let length = 0; length <= reply.length; length += 1) {
    for (const [index, slot] of parseReply(reply.slice(0, length), isGuided)) {
      if (slot.isClosed) expect(slot).toEqual(completeSlots.get(index));
    }
  }
});

test("the author's text adds no row and no marker to a prompt", () => {
  const property = fc.property(hostileText, (text) => {
    const prompt = buildPrompt({
      instructions: '',
      blocks: [{ label: 'Notes', lines: [{ text, heading: `Topic ${text}` }] }],
      slots: [{ label: text, hint: text }],
      slotType: 'string',
      language: 'en',
    });
    expect(prompt.match(/^\S+/gm)).toEqual(['#', '##', '>', '#', '[s1]', 'Write']);
    expect(prompt.match(/\[ ?(?:s ?\d+|end) ?\]|```/gi)).toEqual(['[s1]']);
  });
  fc.assert(property, PARAMETERS);
});

test('a corrupted reply gives a memo without markup, or invalid output', async () => {
  const reply = buildBoardReply();
  const offset = fc.nat(reply.length);
  const property = fc.asyncProperty(
    offset,
    fc.nat(30),
    hostileText,
    async (start, length, text) => {
      const engine = createScriptedEngine(
        () => reply.slice(0, start) + text + reply.slice(start + length),
      );
      await writeTestMemo(engine).then(
        (memo) => expect(getMemoText(memo)).not.toMatch(/\[s\d+\]|\[END\]|```/i),
        (error) => expect(error.code).toBe('invalidOutput'),
      );
    },
  );
  await fc.assert(property, PARAMETERS);
});
