import * as fc from 'fast-check';
import { buildFigureIndex, findFigures, guardFigures } from '.';
import { buildLongNotes, SAMPLE_NOTES } from '../../../../dev/samples';
import { LANGUAGES } from '../records';
import { splitSentences } from '../text';

const PARAMETERS = { seed: 1, numRuns: 200 };
const SAMPLES = [...SAMPLE_NOTES, { language: 'en', notes: buildLongNotes(6_000, 1) }];

const SENTENCES = SAMPLES.flatMap(({ notes, language }) => {
  const index = buildFigureIndex(notes, [language, 'en']);
  return splitSentences(notes).map(({ text }) => ({ text, index, language }));
});
const FIGURES = SENTENCES.flatMap((sentence) =>
  findFigures(sentence.text, sentence.index.languages).map((figure) => ({ ...sentence, figure })),
);

const selectFigures = (predicate) => fc.constantFrom(...FIGURES.filter(predicate));
const amounts = selectFigures(
  ({ figure }) => /^[1-9]\d*(?: [A-Z]{3})?$/.test(figure.key) && /\d/.test(figure.text),
);

function getMonthName(language, monthIndex) {
  return new Date(2027, monthIndex).toLocaleString(language, { month: 'long' });
}

function findMonthName({ figure, language }) {
  return Array.from({ length: 12 }, (_, monthIndex) => getMonthName(language, monthIndex)).find(
    (name) => figure.text.includes(name),
  );
}

function listVerdictsAfterReplacing({ text, figure, index, language }, replacement) {
  const changedText = text.slice(0, figure.start) + replacement + text.slice(figure.end);
  return guardFigures(changedText, index, language).results.map(({ verdict }) => verdict);
}

test.each(LANGUAGES)(
  'leaves each copied sentence unchanged and unflagged in a "%s" memo',
  (language) => {
    for (const { text, index } of SENTENCES) {
      const guarded = guardFigures(text, index, language);
      expect(guarded.text).toBe(text);
      expect(guarded.results.filter(({ verdict }) => verdict !== 'found')).toEqual([]);
    }
  },
);

test('flags a changed digit', () => {
  const figures = selectFigures(({ figure }) => /\d/.test(figure.text));
  fc.assert(
    fc.property(figures, fc.nat(), fc.nat(), fc.nat(9), (sample, runIndex, digitIndex, digit) => {
      const { text } = sample.figure;
      const runs = [...text.matchAll(/\d+/g)];
      const { 0: run, index: runStart } = runs[runIndex % runs.length];
      const changedRun = [...run].with(digitIndex % run.length, digit).join('');
      const value = new RegExp(`(?<!\\d)0*${Number(changedRun)}(?!\\d)`);
      const changedFigure =
        text.slice(0, runStart) + changedRun + text.slice(runStart + run.length);
      const changedKeys = findFigures(changedFigure, sample.index.languages).map(({ key }) => key);
      fc.pre(
        !value.test(sample.index.text) &&
          !sample.index.figures.some(({ key }) => changedKeys.includes(key)),
      );
      expect(listVerdictsAfterReplacing(sample, changedFigure)).toContain('notFound');
    }),
    PARAMETERS,
  );
});

test('flags a changed scale', () => {
  fc.assert(
    fc.property(amounts, fc.constantFrom('bn', ' trillion'), (sample, scale) => {
      const changedFigure = sample.figure.text.replace(/(\d)[kM]?(?!.*\d)/, `$1${scale}`);
      expect(listVerdictsAfterReplacing(sample, changedFigure)).toContain('notFound');
    }),
    PARAMETERS,
  );
});

test('flags a changed sign', () => {
  fc.assert(
    fc.property(amounts, fc.constantFrom(' -', ' −'), (sample, sign) => {
      expect(listVerdictsAfterReplacing(sample, sign + sample.figure.text)).toContain('notFound');
    }),
    PARAMETERS,
  );
});

test('flags a changed month', () => {
  fc.assert(
    fc.property(selectFigures(findMonthName), fc.nat(11), (sample, monthIndex) => {
      const monthName = getMonthName(sample.language, monthIndex);
      fc.pre(!sample.index.text.includes(monthName.slice(0, 3)));
      const changedFigure = sample.figure.text.replace(findMonthName(sample), monthName);
      expect(listVerdictsAfterReplacing(sample, changedFigure)).toContain('notFound');
    }),
    PARAMETERS,
  );
});

describe('on arbitrary sequences of figure fragments', () => {
  const fragments = [
    ...'0 3 7 12 31 007 250 2027 . , - / : % $ € ~ < ( ) M k h x Q FY kr th pm to of and from between one two half May March Friday week million'.split(
      ' ',
    ),
    ...Array(14).fill(' '),
  ];
  const texts = fc
    .array(fc.constantFrom(...fragments), { maxLength: 12 })
    .map((parts) => `Value ${parts.join('')}`);
  const languages = fc.constantFrom(...LANGUAGES);
  const parameters = { seed: 1, numRuns: 1_500 };

  test('every digit is inside a flag when the notes have no figure', () => {
    fc.assert(
      fc.property(texts, languages, (text, language) => {
        const { results } = guardFigures(text, buildFigureIndex('', [language, 'en']), language);
        const unflaggedText = results.reduceRight(
          (rest, { span }) => rest.slice(0, span.start) + rest.slice(span.end),
          text,
        );
        expect(unflaggedText).not.toMatch(/\d/);
      }),
      parameters,
    );
  });

  test('a text passes unchanged against itself', () => {
    fc.assert(
      fc.property(texts, languages, (text, language) => {
        const guarded = guardFigures(text, buildFigureIndex(text, [language, 'en']), language);
        expect(guarded.text).toBe(text);
        expect(guarded.results.filter(({ verdict }) => verdict !== 'found')).toEqual([]);
      }),
      parameters,
    );
  });
});
