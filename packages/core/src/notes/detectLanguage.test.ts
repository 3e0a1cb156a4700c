import { PARALLEL_MEMOS } from '../../../../test/support/parallelMemos';
import { LANGUAGES } from '../records';
import { splitSentences } from '../text';
import { detectLanguage } from '.';

describe('detectLanguage', () => {
  it.each(LANGUAGES)('recognises a memo in %s', (language) => {
    expect(detectLanguage(PARALLEL_MEMOS[language].memo)).toBe(language);
  });

  it.each(LANGUAGES)('names no other language for one sentence in %s', (language) => {
    for (const { text } of splitSentences(PARALLEL_MEMOS[language].memo)) {
      expect([language, null]).toContain(detectLanguage(text));
    }
  });

  it('is not misled by foreign names and dates', () => {
    expect(
      detectLanguage(
        'Bjørn Sæther will sign the lease in Tromsø on 5. mars, and the rent is 4,2 mill. kr.',
      ),
    ).toBe('en');
  });

  it.each([
    ['figures only', 'ARR 4.2M, NPS 61, EBITDA -0.8M'],
    [
      'text that is both Norwegian and Danish',
      'Det er ikke en stor risiko, og vi har en plan for den.',
    ],
    ['an even mix', `${PARALLEL_MEMOS.en.memo} ${PARALLEL_MEMOS.de.memo}`],
    ['empty text', ''],
  ])('returns null for %s', (_, text) => {
    expect(detectLanguage(text)).toBeNull();
  });
});
