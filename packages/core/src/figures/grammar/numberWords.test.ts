import * as fc from 'fast-check';
import { toCardinal as da } from 'n2words/da-DK';
import { toCardinal as de } from 'n2words/de-DE';
import { toCardinal as en } from 'n2words/en-GB';
import { toCardinal as es } from 'n2words/es-ES';
import { toCardinal as fr } from 'n2words/fr-FR';
import { toCardinal as it } from 'n2words/it-IT';
import { toCardinal as no } from 'n2words/nb-NO';
import { toCardinal as nl } from 'n2words/nl-NL';
import { toCardinal as pt } from 'n2words/pt-PT';
import { toCardinal as sv } from 'n2words/sv-SE';
import { findFigures } from '..';

const SPELLERS = Object.entries({ en, no, sv, da, de, fr, es, it, nl, pt });
const integers = fc.oneof(
  ...[100, 1_000, 100_000, 999_999_999].map((max) => fc.integer({ min: 2, max })),
);

test.each(SPELLERS)('reads any integer spelled out in "%s"', (language, spellInteger) => {
  fc.assert(
    fc.property(integers, (value) => {
      const text = spellInteger(value).replaceAll(',', '');
      expect(findFigures(text, [language, 'en'])).toMatchObject([{ text, key: String(value) }]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
