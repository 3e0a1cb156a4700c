import * as fc from 'fast-check';
import { createCannedModel } from '../../../../test/support/cannedModel';
import { checkBody, getBodies, listFlags } from '../../../../test/support/checkBody';
import { PARALLEL_MEMOS } from '../../../../test/support/parallelMemos';
import { LANGUAGES } from '../records';
import { writeMemo } from '../tasks';
import { applyManualEdit, FLAG_REASONS, inspectMemo, resolveFlag } from '.';

describe.each(LANGUAGES)('a faithful memo in %s', (language) => {
  const checkAgainst = (notesLanguage) =>
    checkBody(PARALLEL_MEMOS[notesLanguage].notes, PARALLEL_MEMOS[language].memo, { language });

  it('draws no flag from notes in any language', () => {
    expect(
      LANGUAGES.flatMap((code) => listFlags(checkAgainst(code)).map((flag) => [code, ...flag])),
    ).toEqual([]);
  });

  it('leaves nothing out of notes in any language', () => {
    const leftOut = LANGUAGES.flatMap(
      (code) => inspectMemo(checkAgainst(code), PARALLEL_MEMOS[code].notes).leftOut,
    );
    expect(leftOut.map(({ line }) => line.content)).toEqual([]);
  });

  it('keeps its text', () => {
    expect(getBodies(checkAgainst(language))).toEqual([PARALLEL_MEMOS[language].memo]);
  });
});

describe('a model that misbehaves', () => {
  /** Runs each `[task, body]` step on the result of the one before. */
  async function runSteps(notes, ...steps) {
    const model = createCannedModel();
    const request = { notes, headings: [{ text: 'Summary' }], language: 'en', formatKey: 'custom' };
    let currentMemo;
    for (const [task, body] of steps) {
      model.queueMemo({ bodies: [body] });
      currentMemo = await writeMemo(model, { ...request, task, currentMemo });
    }
    return currentMemo;
  }

  const MICROPHONE_NOTES = 'testing testing is this microphone on';
  const INVENTED_STEP = [
    'memo',
    'Sure, here is your memo: John Smith tested the microphone on 3 May.',
  ];

  it('has an invented name and date flagged', async () => {
    expect(listFlags(await runSteps(MICROPHONE_NOTES, INVENTED_STEP))).toEqual([
      ['3 May', 'Not found in notes'],
      ['John Smith', FLAG_REASONS.unknownName],
    ]);
  });

  it('has its preamble removed', async () => {
    expect(getBodies(await runSteps(MICROPHONE_NOTES, INVENTED_STEP))).toEqual([
      'John Smith tested the microphone on 3 May.',
    ]);
  });

  it('cannot swap an owner or hide that there is none', async () => {
    const notes = 'Priya owes Tom the forecast by Friday. Someone must call the bank.';
    const memo = await runSteps(notes, [
      'memo',
      'Tom owes the forecast by Friday. The bank will be called.',
    ]);
    expect(listFlags(memo)).toEqual([
      ['Tom', FLAG_REASONS.otherOwner('Priya')],
      ['The bank will be called.', FLAG_REASONS.noOwner],
    ]);
  });

  it('cannot settle an open question in Tighten', async () => {
    const memo = await runSteps(
      'should we drop the reseller deal? not decided',
      ['memo', 'Whether to drop the reseller deal is not decided.'],
      ['tighten', 'Drop the reseller deal.'],
    );
    expect(listFlags(memo)).toEqual([['Drop the reseller deal.', FLAG_REASONS.stillOpen]]);
  });

  it('cannot state a figure that the notes correct', async () => {
    const memo = await runSteps('rev 4.2M\nhiring ok\nrev actually 4.4M after cutoff', [
      'memo',
      'Revenue was 4.2M.',
    ]);
    expect(listFlags(memo)).toEqual([['4.2M', FLAG_REASONS.corrected('4.4M')]]);
  });

  it('cannot lose "unaudited" over Raise register and Halve length', async () => {
    const memo = await runSteps(
      'cash 11.8M, unaudited',
      ['memo', 'Cash is 11.8M, unaudited.'],
      ['raise', 'The unaudited cash position stands at 11.8M.'],
      ['halve', 'Cash is 11.8M.'],
    );
    expect(listFlags(memo)).toEqual([['11.8M', FLAG_REASONS.lostQualifier('unaudited')]]);
  });
});

describe('any memo', () => {
  const { notes, memo: faithfulText } = PARALLEL_MEMOS.en;
  const pieces = [
    ...faithfulText.split(' '),
    '12%',
    'Sarah',
    'someone must',
    '\n- ',
    '**',
    'TBC',
    '?',
  ];
  const arbitraryText = fc
    .array(fc.constantFrom(...pieces), { maxLength: 30, size: 'max' })
    .map((words) => words.join(' '));
  const arbitraryMemo = fc
    .tuple(arbitraryText, arbitraryText)
    .map((bodies) =>
      checkBody(notes, bodies, { modelFlags: [{ text: 'warehouse', reason: 'Where?' }] }),
    );
  const assertForAll = (check) =>
    fc.assert(fc.property(arbitraryMemo, check), { seed: 1, numRuns: 60 });

  it('has flags whose locations select their text', () => {
    assertForAll(({ flags, sections }) => {
      for (const { text, location } of flags.filter((flag) => flag.location)) {
        expect(sections[location.sectionIndex].body.slice(location.start, location.end)).toBe(text);
      }
    });
  });

  it('is unchanged by an edit that changes nothing', () => {
    assertForAll((memo) => {
      expect(applyManualEdit(memo, memo, notes)).toEqual(memo);
    });
  });

  it('has fewer flags after any flag is confirmed', () => {
    assertForAll((memo) => {
      for (const flag of memo.flags) {
        expect(resolveFlag(memo, flag, { action: 'confirm' }, notes).flags.length).toBeLessThan(
          memo.flags.length,
        );
      }
    });
  });
});
