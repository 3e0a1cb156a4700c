import { checkBody, listFlags } from '../../../../test/support/checkBody';
import { FLAG_REASONS } from './reasons';

const NOTES = 'maria owns the renewal with halden, and the supplier in germany is late';
const GERMAN_NOTES = 'Der Lieferant ist zu spät und Frau Albers klärt das mit der Bank';

describe('a name that is not in the notes', () => {
  it.each([
    ['The renewal is owned by Okonkwo.', 'Okonkwo'],
    ['Sarah Chen owns the renewal.', 'Sarah Chen'],
    ['Okonkwo owns the renewal.', 'Okonkwo'],
    ['Mario owns the renewal.', 'Mario'],
    ['Maria Lopez owns the renewal.', 'Lopez'],
    ['The supplier, Acme Corp, is late.', 'Acme'],
  ])('is flagged in %j', (body, name) => {
    expect(listFlags(checkBody(NOTES, body))).toEqual([[name, FLAG_REASONS.unknownName]]);
  });

  it.each([
    ['Herr Brandt klärt das mit der Bank.', 'Brandt'],
    ['Der Lieferant Nordwerk GmbH ist zu spät.', 'Nordwerk'],
    ['Das klärt Klaus mit der Bank.', 'Klaus'],
  ])('is flagged in German: %j', (body, name) => {
    expect(listFlags(checkBody(GERMAN_NOTES, body, { language: 'de' }))).toEqual([
      [name, FLAG_REASONS.unknownName],
    ]);
  });

  it('is flagged when only a coach question holds it', () => {
    const notes = `${NOTES}\nQ: Does Sarah own the supplier?\nA: no`;
    expect(listFlags(checkBody(notes, 'Sarah owns the supplier.'))).toEqual([
      ['Sarah', FLAG_REASONS.unknownName],
    ]);
  });

  it.each([
    'Maria owns the Halden renewal.',
    "The renewal is Maria's.",
    'Deliveries from the German supplier are late.',
    'The Board and the CFO should note the renewal.',
    'Management owns the supplier relationship.',
    'Lateness leads to penalties.',
    'Key Concern: The supplier is late.',
    '• Delivery is late.',
    'Clear ownership of the renewal lies with Maria.',
  ])('is not claimed in %j', (body) => {
    expect(checkBody(NOTES, body).flags).toEqual([]);
  });

  it('is not claimed for an expanded acronym', () => {
    expect(checkBody('MRR is up', 'Monthly Recurring Revenue is up.').flags).toEqual([]);
  });

  it('is not claimed for German nouns', () => {
    const body = 'Frau Albers übernimmt die Klärung der Verzögerung mit der Bank.';
    expect(checkBody(GERMAN_NOTES, body, { language: 'de' }).flags).toEqual([]);
  });

  it('is not claimed for a German noun after a known name', () => {
    const body = 'Mit der Bank führt Frau Albers Gespräche.';
    expect(checkBody(GERMAN_NOTES, body, { language: 'de' }).flags).toEqual([]);
  });

  it('is not claimed for a title in title case', () => {
    expect(
      checkBody(NOTES, 'The supplier is late.', {
        title: 'Late Deliveries Threaten Halden Renewal',
      }).flags,
    ).toEqual([]);
  });

  it('is not claimed for a translated place', () => {
    const notes = 'vi har ikke fått svar fra leverandøren i Tyskland, og det er et problem';
    expect(checkBody(notes, 'The supplier in Germany has not replied.').flags).toEqual([]);
  });

  it('is not claimed for a speaker', () => {
    const notes =
      'Okonkwo: I think we are late\nNoor: yeah we are\nOkonkwo: I will call the supplier';
    expect(checkBody(notes, 'The supplier will hear from Okonkwo.').flags).toEqual([]);
  });
});
