import { countWords, foldText, splitSentences } from '.';

const listSentences = (text) => splitSentences(text).map((sentence) => sentence.text);

describe('splitSentences', () => {
  test.each([
    ['Revenue was 4.2M.', 'Costs fell!', 'Why?'],
    ['audit due 2 May.', 'launch 9 June.'],
    ['Headcount is 12.', 'Revenue grew.'],
    ['We closed the Series A.', 'Hiring starts.'],
    ['She said "stop."', 'We stopped.'],
    ['Latency is 40 ms.', 'That is fine.'],
    ['Prisen er 300 kr.', 'Styret sa ja.'],
    ['Der Umsatz beträgt 4,2 Mio.', 'Die Kosten sinken.'],
  ])('splits after "%s"', (...sentences) => {
    expect(listSentences(sentences.join(' '))).toEqual(sentences);
  });

  test.each([
    'Umsatz 4,2 Mio. € erreicht',
    'Wir haben 4 Mio. Kunden und 3 Mio. Euro.',
    'Start am 5. März im 3. Quartal mit dem 2. Vorsitzenden',
    'Das gilt z. B. Kunden gegenüber',
    'frist 5. mars kl. 19',
    'tilbud på ca. kr. 300 pr. 31.12.2018',
    '### 3. Questions',
    'Ask Dr. Lund and J. Smith, e.g. on Dec. 15.',
  ])('keeps "%s" whole', (sentence) => {
    expect(listSentences(sentence)).toEqual([sentence]);
  });

  test('ends a sentence at each kind of line break, with offsets into the original', () => {
    expect(splitSentences('  one\r\n\r\ntwo \rsix')).toEqual([
      { text: 'one', start: 2, end: 5 },
      { text: 'two', start: 9, end: 12 },
      { text: 'six', start: 14, end: 17 },
    ]);
  });
});

test('foldText removes case, accents and irregular spaces', () => {
  expect(foldText('Økt  STRAßE\u00a0Cafe\u0301\tVæ’r')).toBe("okt strasse cafe vae'r");
});

test('countWords ignores bullets and lone symbols', () => {
  expect(countWords('- Revenue – $4.2M (up 3 %)\n')).toBe(4);
});
