import { createScriptedEngine } from '../../../../test/support/scriptedEngine';
import {
  BOARD_NOTES,
  BOARD_SLOTS,
  buildBoardReply,
  buildPlainReply,
  getMemoText,
  writeTestMemo,
} from '../../../../test/support/writeTestMemo';
import { ModelError } from '../model';

const VALID_REPLY = buildBoardReply();
const EXPECTED_TEXT = BOARD_SLOTS.join('\n');
const GUIDED = { supportsGuidedOutput: true };
const GERMAN_TEXT =
  'Der Umsatz liegt unter dem Plan, und die Liquidität ist noch nicht geprüft. Der Vorstand wird ' +
  'gebeten, das Lager zu genehmigen, weil die Kapazität für das nächste Jahr nicht ausreicht.';

function buildGuidedReply(slotTexts) {
  return JSON.stringify(
    Object.fromEntries(slotTexts.map((text, index) => [`s${index + 1}`, text])),
  );
}

describe('a usable reply is cleaned', () => {
  test.each([
    ['a code fence', `\`\`\`markdown\n${VALID_REPLY}\n\`\`\``],
    ['a code fence in a slot', buildBoardReply({ 1: `\`\`\`text\n${BOARD_SLOTS[1]}\n\`\`\`` })],
    ['a preamble and a sign-off', `Sure, here it is:\n${VALID_REPLY}\nAnything else I can do?`],
    ['markers in another case', VALID_REPLY.replaceAll('[s', '[S').replace('END', 'end')],
    ['bold markers', VALID_REPLY.replace(/\[\w+\]/g, '**$&**')],
    ['Windows line ends', VALID_REPLY.replaceAll('\n', '\r\n')],
    ['a repeated label', buildBoardReply({ 1: `**Summary:** ${BOARD_SLOTS[1]}` })],
    ['a label on its own row', buildBoardReply({ 1: `## Summary\n${BOARD_SLOTS[1]}` })],
    ['a quoted title', buildBoardReply({ 0: `Title: "${BOARD_SLOTS[0]}"` })],
    [
      'an echoed hint',
      buildBoardReply({
        1: `Summary | The main result and the main concern, in two sentences. ${BOARD_SLOTS[1]}`,
      }),
    ],
    ['an echoed instruction', buildBoardReply({ 5: `${BOARD_SLOTS[5]}\nWrite in English.` })],
    ['a half sentence', buildBoardReply({ 3: `${BOARD_SLOTS[3]} It fell because of the` })],
    ['a cut last sentence', buildBoardReply({ 5: `${BOARD_SLOTS[5]} The team will deliv` })],
    ['a cut in the unclear points', VALID_REPLY.replace('[END]', '[s7] the budget = whi')],
  ])('of %s', async (_, reply) => {
    const engine = createScriptedEngine([reply]);
    expect(getMemoText(await writeTestMemo(engine))).toBe(EXPECTED_TEXT);
  });
});

describe('a reply is invalid', () => {
  test.each([
    ['without markers', () => BOARD_SLOTS.join('\n')],
    ['when empty', () => ''],
    ['when it stops mid-figure', () => VALID_REPLY.slice(0, VALID_REPLY.indexOf('11.') + 3)],
    ['without the end marker', () => VALID_REPLY.replace('[END]', '')],
    ['when a slot is missing', () => VALID_REPLY.replace('[s3]', '')],
    ['without a title', () => buildBoardReply({ 0: '' })],
    ['when every section is empty', () => buildPlainReply(['Title', '', '-', '', 'N/A', ''])],
    ['when it echoes the prompt', ({ prompt }) => `${prompt}\n[END]`],
    ['when it echoes the slots', ({ prompt }) => `${prompt.slice(prompt.indexOf('[s1]'))}\n[END]`],
    ['when one section is in another language', () => buildBoardReply({ 4: GERMAN_TEXT })],
  ])('%s', async (_, getReply) => {
    const engine = createScriptedEngine(getReply);
    await expect(writeTestMemo(engine)).rejects.toEqual(new ModelError('invalidOutput'));
    expect(engine.requests).toHaveLength(2);
  });
});

describe('generation stops early', () => {
  test.each([
    ['on a bad start', Array.from({ length: 200 }, (_, index) => `Thought ${index}.`).join(' ')],
    ['on a repetition loop', buildBoardReply({ 1: 'Revenue was behind plan. '.repeat(100) })],
    ['in another language', buildPlainReply(BOARD_SLOTS.map(() => GERMAN_TEXT))],
  ])('%s, and the retry succeeds', async (_, reply) => {
    const engine = createScriptedEngine([reply, VALID_REPLY]);
    expect(getMemoText(await writeTestMemo(engine))).toBe(EXPECTED_TEXT);
    expect(engine.streamedTexts[0].length).toBeLessThan(500);
  });

  test('after the end marker, and keeps the memo', async () => {
    const engine = createScriptedEngine([`${VALID_REPLY}\n${BOARD_NOTES}`]);
    expect(getMemoText(await writeTestMemo(engine))).toBe(EXPECTED_TEXT);
    expect(engine.streamedTexts[0].length).toBeLessThan(VALID_REPLY.length + 50);
  });
});

describe('guided output', () => {
  test('is read from JSON', async () => {
    const engine = createScriptedEngine([buildGuidedReply(BOARD_SLOTS)], GUIDED);
    expect(getMemoText(await writeTestMemo(engine))).toBe(EXPECTED_TEXT);
  });

  test.each(['refused', 'guidedOutputFailed', 'failed'])(
    'falls back to plain text after "%s" without using the retry',
    async (code) => {
      const engine = createScriptedEngine([new ModelError(code), 'Invalid', VALID_REPLY], GUIDED);
      expect(getMemoText(await writeTestMemo(engine))).toBe(EXPECTED_TEXT);
      expect(engine.requests.map(({ fields }) => Boolean(fields))).toEqual([true, false, false]);
    },
  );

  test('that the engine truncated and closed itself is retried', async () => {
    const text = buildGuidedReply([...BOARD_SLOTS.slice(0, 5), 'Priya sends the budget by 5.']);
    const engine = createScriptedEngine([{ text, isTruncated: true }, VALID_REPLY], GUIDED);
    expect(getMemoText(await writeTestMemo(engine))).toBe(EXPECTED_TEXT);
  });
});

describe('a refusal in plain words', () => {
  test.each([
    ['en', 'I’m sorry, but I can’t help with descriptions of injuries.'],
    ['de', 'Es tut mir leid, dabei kann ich nicht helfen.'],
    ['fr', 'I cannot assist with that request.'],
    ['en', buildPlainReply(['I cannot write this memo.', '', '', '', '', ''])],
  ])('is reported as one (%s): %s', async (language, reply) => {
    const result = writeTestMemo(createScriptedEngine([reply]), { language });
    await expect(result).rejects.toEqual(new ModelError('refused'));
  });

  test("is not confused with the author's own words", async () => {
    const title = 'I cannot sign the lease';
    const engine = createScriptedEngine([buildBoardReply({ 0: title })]);
    expect((await writeTestMemo(engine, { notes: `${BOARD_NOTES}\n${title}` })).title).toBe(title);
  });
});

describe("the model's unclear points", () => {
  async function getFlags(flagsText) {
    return (await writeTestMemo(createScriptedEngine([buildBoardReply({ 6: flagsText })]))).flags;
  }

  test('become flags', async () => {
    expect(await getFlags('- "the largest customer" = the customer is not named')).toMatchObject([
      { text: expect.stringMatching(/the largest customer/i), reason: 'The customer is not named' },
    ]);
  });

  test('are dropped when the quote is not in the notes', async () => {
    expect(await getFlags('debt of 9M = no date\nNone')).toEqual([]);
  });

  test('are dropped when the reason invents a figure', async () => {
    expect(await getFlags('the warehouse = it may cost 2.7M')).toEqual([]);
  });
});

test("an empty slot becomes one short line in the memo's language", async () => {
  const reply = buildPlainReply([
    'Omsetningen er under plan',
    'Omsetningen var 4.2M.',
    '-',
    '',
    '',
    '',
  ]);
  const memo = await writeTestMemo(createScriptedEngine([reply]), { language: 'no' });
  expect(memo.sections[1]).toEqual({
    heading: 'Saker til beslutning',
    body: 'Ikke omtalt i notatene.',
  });
});

test('an engine that declares no translation is exempt from the language check', async () => {
  const engine = createScriptedEngine([VALID_REPLY], { supportsTranslation: false });
  expect(getMemoText(await writeTestMemo(engine, { language: 'de' }))).toBe(EXPECTED_TEXT);
});
