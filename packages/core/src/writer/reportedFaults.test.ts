import { createRuleEngine } from '../../../../dev/engine';
import { createScriptedEngine } from '../../../../test/support/scriptedEngine';
import {
  BOARD_NOTES,
  buildPlainReply,
  getMemoText,
  writeTestMemo,
} from '../../../../test/support/writeTestMemo';
import { INSTRUCTIONS } from '.';

test('long German notes give an English memo although the model first answers in German', async () => {
  const germanSentence =
    'Die Lieferung für das Werk ist verspätet, und der Kunde wurde informiert.';
  const englishSentence = 'The delivery for the plant is late, and the customer has been informed.';
  const replies = [
    buildPlainReply(['Die Lieferung ist verspätet', germanSentence, '', '', '', '']),
    buildPlainReply(['The delivery is late', englishSentence, '', '', '', '']),
  ];
  const engine = createScriptedEngine(({ instructions }) =>
    instructions.startsWith(INSTRUCTIONS.write) ? replies.shift() : 'rules',
  );
  const memo = await writeTestMemo(engine, { notes: `${germanSentence}\n`.repeat(270) });
  expect([memo.title, memo.sections[0].body]).toEqual(['The delivery is late', englishSentence]);
});

describe('Norwegian notes with English coach lines', () => {
  const request = {
    notes: 'Omsetning 4,2 mill.\nQ: When is the decision needed?\nA: by 14 March',
    language: 'no',
  };

  test('are sent with no English label', async () => {
    const engine = createScriptedEngine([], { supportsTranslation: false });
    await writeTestMemo(engine, request);
    const scaffold = engine.requests[0].prompt.replace(/^(?:>|##) .*/gm, '');
    expect(scaffold).not.toMatch(/\b(?:notes|title|summary|answer|write|the|and)\b/i);
  });

  test('give a Norwegian memo with the figures as given', async () => {
    const slots = [
      'Omsetningen er klar',
      'Omsetningen var 4,2 mill.',
      'Styret må beslutte innen 14 March.',
    ];
    const englishSlots = [
      'Revenue is in',
      'The revenue was 4,2 mill.',
      'The board has to decide by 14 March.',
    ];
    const replies = [englishSlots, slots].map((texts) => buildPlainReply([...texts, '', '', '']));
    const memo = await writeTestMemo(createScriptedEngine(replies), request);
    expect(getMemoText(memo)).toContain(slots.join('\n'));
  });
});

describe('a microphone test', () => {
  const notes = 'testing testing is this microphone on';

  test('gives a memo with no figure and no flag', async () => {
    const memo = await writeTestMemo(createRuleEngine(), { notes });
    expect(getMemoText(memo)).toMatch(/^\D*microphone\D*$/);
    expect(memo.flags).toEqual([]);
  });

  test('draws a flag on a date that the model invents', async () => {
    const reply = buildPlainReply(['Microphone test', 'The test ran on 3 May.', '', '', '', '']);
    const { flags } = await writeTestMemo(createScriptedEngine([reply]), { notes });
    expect(flags).toMatchObject([{ text: '3 May', reason: 'Not found in notes' }]);
  });
});

test('an undecided question stays undecided through Tighten', async () => {
  const notes = `${BOARD_NOTES}\nshould we drop the reseller deal? not decided`;
  const currentMemo = await writeTestMemo(createRuleEngine(), { notes });
  const memo = await writeTestMemo(createRuleEngine(), { notes, task: 'tighten', currentMemo });
  expect(getMemoText(memo)).toMatch(/reseller deal\? not decided/i);
});

test('"unaudited" stays beside its figure through Raise register and Halve length', async () => {
  let currentMemo = await writeTestMemo(createRuleEngine());
  for (const task of ['raise', 'halve']) {
    currentMemo = await writeTestMemo(createRuleEngine(), { task, currentMemo });
  }
  expect(getMemoText(currentMemo)).toContain('11.8M, unaudited');
});
