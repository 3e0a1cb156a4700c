import { analyzeNotes, findCues, getKeywords } from '.';

describe('findCues', () => {
  it.each([
    ['en', 'please approve the loan, the deadline is at risk'],
    ['no', 'ber styret godkjenne lånet innen fristen, stor valutarisiko'],
    ['sv', 'vi ber styrelsen godkänna lånet senast i veckan, stor valutarisk'],
    ['da', 'vi beder bestyrelsen godkende lånet inden fristen, stor valutarisiko'],
    ['de', 'bitte den Kredit bis morgen genehmigen, hohes Währungsrisiko'],
    ['fr', "nous demandons d'approuver le prêt avant l'échéance, risque de change"],
    ['es', 'pedimos aprobar el préstamo dentro del plazo, hay riesgo de cambio'],
    ['it', 'chiediamo di approvare il prestito entro domani, rischio di cambio'],
    ['nl', 'verzoek de lening uiterlijk morgen goed te keuren, groot valutarisico'],
    ['pt', 'pedimos para aprovar o empréstimo no prazo, há risco cambial'],
  ])('finds an ask, a deadline and a risk in %s', (language, text) => {
    expect([...findCues(text, [language])]).toEqual(
      expect.arrayContaining(['ask', 'deadline', 'risk']),
    );
  });

  it.each([
    ['a basket of tasks', 'ask'],
    ['no sign of data loss', 'risk'],
    ['nobody owns this', 'owner'],
  ])('does not find in %j the cue %s', (text, kind) => {
    expect(findCues(text, ['en']).has(kind)).toBe(false);
  });

  it.each([
    ['Priya sends the budget by 5 February', true],
    ['prices rose by 7%', false],
  ])('decides whether %j has a deadline', (notes, expected) => {
    expect(analyzeNotes(notes, 'en').lines[0].cues.has('deadline')).toBe(expected);
  });
});

describe('getKeywords', () => {
  it.each([
    ['en', 'The costs of hiring were 3.1M', 'cost, hire'],
    ['no', 'Utgiftene og inntektene', 'UTGIFTER inntekter'],
    ['de', 'die Lieferungen der Kunden', 'Lieferung Kunde'],
    ['fr', 'les contrats signés', 'contrat signé'],
  ])('gives inflected forms the same stems in %s', (language, text, otherText) => {
    expect(getKeywords(text, [language])).toEqual(getKeywords(otherText, [language]));
  });
});

test.each([
  ['en', 'need board ok on a 2M bridge', 'ask'],
  ['no', 'trenger klarsignal innen fredag', 'ask'],
  ['de', 'Beschluss nötig bis Freitag', 'ask'],
  ['en', 'FX could hit margin by 2pp', 'risk'],
  ['de', 'größter Kunde könnte abspringen', 'risk'],
])('a pair of cues makes a third (%s): %s', (language, text, expectedKind) => {
  expect(findCues(text, [language])).toContain(expectedKind);
});

test.each([
  ['no consent is needed', 'ask'],
  ['the consent came on Monday', 'ask'],
  ['they could not cancel the contract', 'risk'],
])('a negated or incomplete pair makes no cue: %s', (text, kind) => {
  expect(findCues(text, ['en'])).not.toContain(kind);
});
