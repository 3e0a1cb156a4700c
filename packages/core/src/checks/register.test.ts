import { checkBody, getBodies } from '../../../../test/support/checkBody';
import { isUncoveredSection } from '../formats';

const NOTES = 'revenue 4.2M\nEBITDA -0.8M\nthe supplier is late\nlower costs lifted the margin';

describe('register', () => {
  it.each([
    ['**Revenue** was *4.2M*.', 'Revenue was 4.2M.'],
    ['### Revenue was `4.2M`.', 'Revenue was 4.2M.'],
    ['```text\nRevenue was 4.2M.\n```', 'Revenue was 4.2M.'],
    [
      '- Revenue was 4.2M.\n* The supplier is late.\n---',
      '• Revenue was 4.2M.\n• The supplier is late.',
    ],
    ['| Revenue | 4.2M |\n|---|---|', 'Revenue: 4.2M'],
    ['Sure! Here is the memo:\nRevenue was 4.2M.', 'Revenue was 4.2M.'],
    [
      "Certainly, here's a board update based on your notes. Revenue was 4.2M.",
      'Revenue was 4.2M.',
    ],
    ['Here is the summary: revenue was 4.2M.', 'Revenue was 4.2M.'],
    [
      'Revenue was 4.2M. Let me know if you need changes.\nBest regards,\n[Your Name]',
      'Revenue was 4.2M.',
    ],
    ['It is worth noting that revenue was 4.2M.', 'Revenue was 4.2M.'],
    ['Overall, the supplier is basically late.', 'The supplier is late.'],
    ['It seems that the supplier is late.', 'The supplier is late.'],
    ['The supplier is, perhaps, late.', 'The supplier is late.'],
  ])('turns %j into %j', (body, expected) => {
    expect(getBodies(checkBody(NOTES, body))).toEqual([expected]);
  });

  it.each([
    [
      'no',
      'leverandøren er sen',
      'Her er notatet: Det er verdt å merke seg at leverandøren er kanskje sen.',
      'Leverandøren er sen.',
    ],
    [
      'sv',
      'leverantören är sen',
      'Självklart! Det bör noteras att leverantören är sen.',
      'Leverantören är sen.',
    ],
    [
      'da',
      'leverandøren er forsinket',
      'Det er værd at bemærke, at leverandøren er forsinket.',
      'Leverandøren er forsinket.',
    ],
    [
      'de',
      'Lieferant ist spät',
      'Gerne! Der Lieferant ist vielleicht spät.',
      'Der Lieferant ist spät.',
    ],
    [
      'de',
      'Lieferant ist spät',
      'Es ist wichtig zu beachten, dass der Lieferant spät ist.',
      'Es gilt, dass der Lieferant spät ist.',
    ],
    [
      'fr',
      'fournisseur en retard',
      'Il convient de noter qu’un fournisseur est en retard. Cordialement',
      'Un fournisseur est en retard.',
    ],
    [
      'es',
      'proveedor con retraso',
      '¡Claro! Cabe destacar que el proveedor tiene retraso.',
      'El proveedor tiene retraso.',
    ],
    [
      'it',
      'fornitore in ritardo',
      'Ecco il memo: il fornitore è probabilmente in ritardo.',
      'Il fornitore è in ritardo.',
    ],
    [
      'nl',
      'leverancier is laat',
      'Kortom, de leverancier is misschien laat.',
      'De leverancier is laat.',
    ],
    [
      'pt',
      'fornecedor atrasado',
      'Vale ressaltar que o fornecedor está atrasado. Atenciosamente,',
      'O fornecedor está atrasado.',
    ],
  ])('cleans %s', (language, notes, body, expected) => {
    expect(getBodies(checkBody(notes, body, { language }))).toEqual([expected]);
  });

  it.each([
    [NOTES, '-0.8M was the EBITDA.'],
    [NOTES, 'Thanks to lower costs, the margin rose.'],
    [NOTES, 'The supplier is not really late.'],
    ['options: build or buy', '1. Build.\n2. Buy.'],
    ['uptime > 99%', '> 99% uptime.'],
    ['table user_events_raw is full', 'The table user_events_raw is full.'],
    [
      'cash 11.8M unaudited, sale subject to approval, move not decided',
      'Cash is 11.8M, unaudited. The sale is subject to approval. The move is not decided.',
    ],
    ['supplier is probably late', 'The supplier is probably late.'],
    ['supplier might be late', 'The supplier is possibly late.'],
    [
      'vi tror at leverandøren kanskje blir sen, men det er ikke sikkert',
      'The supplier is possibly late.',
    ],
  ])('with notes %j keeps %j', (notes, body) => {
    expect(getBodies(checkBody(notes, body))).toEqual([body]);
  });

  it('cleans the title', () => {
    expect(
      checkBody(NOTES, 'The supplier is late.', { title: '# **Revenue at 4.2M**' }).title,
    ).toBe('Revenue at 4.2M');
  });

  it('marks a section that held only chat as not covered', () => {
    const [, body] = getBodies(checkBody(NOTES, ['Revenue was 4.2M.', 'I hope this helps!']));
    expect(isUncoveredSection(body)).toBe(true);
  });
});

describe('a repeated sentence', () => {
  it('is kept where it first stands', () => {
    const memo = checkBody(NOTES, [
      'Revenue was 4.2M. Revenue was 4.2M.',
      'The supplier is late. Revenue was 4.2M.',
    ]);
    expect(getBodies(memo)).toEqual(['Revenue was 4.2M.', 'The supplier is late.']);
  });

  it('is kept in the section that has nothing else', () => {
    const memo = checkBody(NOTES, [
      'Revenue was 4.2M. The supplier is late.',
      'The supplier is late.',
    ]);
    expect(getBodies(memo)).toEqual(['Revenue was 4.2M.', 'The supplier is late.']);
  });

  it('is recognised after the guard restores a spelling', () => {
    expect(getBodies(checkBody(NOTES, 'Revenue was 4.2M. Revenue was 4.2 million.'))).toEqual([
      'Revenue was 4.2M.',
    ]);
  });

  it('stays when it refers to a different sentence each time', () => {
    const body = 'The supplier is late. Maria owns this. The lease ends soon. Maria owns this.';
    expect(getBodies(checkBody(body, body))).toEqual([body]);
  });
});
