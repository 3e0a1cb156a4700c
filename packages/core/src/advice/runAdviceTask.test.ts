import { createRuleEngine, recordCalls } from '../../../../dev/engine';
import { buildLongNotes } from '../../../../dev/samples';
import {
  addWrittenVersion,
  buildRequest,
  createRuleModel,
  listMissingFacts,
} from '../../../../test/support/adviceHarness';
import { checkText } from '../checks';
import { LANGUAGE_PACKS } from '../languages';
import { detectLanguage, MAX_NOTES_CHARACTERS } from '../notes';
import { LANGUAGES } from '../records';
import { createWriter } from '../writer';
import { applySuggestion, askCoach, askToughQuestions, reviewMemo } from '.';
import { isInventionFlag } from './request';

/** A result with its cause, cash, an ask with no deadline, and a risk with no owner. */
const NOTES_BY_LANGUAGE = {
  en: 'Q3 revenue is €410k against a budget of €450k because a delivery was late\nCash is €900k\nWe ask the board to approve €80k for a new machine\nRisk: the supplier could close',
  no: 'Omsetningen i Q3 er 410 000 kr mot budsjett 450 000 kr fordi en leveranse kom sent\nBankinnskudd er 900 000 kr\nVi ber styret godkjenne 80 000 kr til ny maskin\nRisiko: leverandøren kan stenge',
  sv: 'Omsättningen i Q3 är 410 000 kr mot budget 450 000 kr eftersom en leverans kom sent\nKassan är 900 000 kr\nVi ber styrelsen godkänna 80 000 kr för en ny maskin\nRisk: leverantören kan stänga',
  da: 'Omsætningen i Q3 er 410.000 kr. mod budget 450.000 kr., fordi en leverance kom sent\nLikviditeten er 900.000 kr.\nVi beder bestyrelsen godkende 80.000 kr. til en ny maskine\nRisiko: leverandøren kan lukke',
  de: 'Der Umsatz in Q3 ist 410.000 € gegenüber Plan 450.000 €, weil eine Lieferung spät kam\nDie Liquidität ist 900.000 €\nWir bitten den Vorstand, 80.000 € für eine neue Maschine zu genehmigen\nRisiko: der Zulieferer könnte schließen',
  fr: 'Le chiffre d’affaires du T3 est de 410 000 € contre un budget de 450 000 € car une livraison a tardé\nLa trésorerie est de 900 000 €\nNous demandons au conseil d’approuver 80 000 € pour une machine\nRisque : le fournisseur pourrait fermer',
  es: 'Los ingresos del T3 son 410.000 € frente a un presupuesto de 450.000 € porque una entrega llegó tarde\nLa caja es de 900.000 €\nPedimos al consejo aprobar 80.000 € para una máquina\nRiesgo: el proveedor podría cerrar',
  it: 'Il fatturato del Q3 è 410.000 € contro un budget di 450.000 € perché una consegna è arrivata tardi\nLa cassa è 900.000 €\nChiediamo al consiglio di approvare 80.000 € per una macchina\nRischio: il fornitore potrebbe chiudere',
  nl: 'De omzet in Q3 is € 410.000 tegenover een budget van € 450.000 omdat een zending laat kwam\nHet saldo is € 900.000\nWij vragen het bestuur € 80.000 goed te keuren voor een nieuwe machine\nRisico: de leverancier kan sluiten',
  pt: 'A receita do T3 é 410.000 € contra um orçamento de 450.000 € porque uma entrega chegou tarde\nO saldo de caixa é 900.000 €\nPedimos ao conselho para aprovar 80.000 € para uma máquina\nRisco: o fornecedor pode fechar',
};

describe.each(LANGUAGES)('in %s', (language) => {
  const request = buildRequest(NOTES_BY_LANGUAGE[language], 'board-update', language);

  test('the coach asks only for the deadline and the owner', async () => {
    expect(await listMissingFacts(request)).toEqual(['deadline', 'riskOwner']);
  });

  test('the review finds the same gaps in the memo', async () => {
    const { suggestions } = await reviewMemo(createRuleModel(), await addWrittenVersion(request));
    const { facts } = LANGUAGE_PACKS[language].advice;
    expect(suggestions.flatMap(({ question }) => question ?? [])).toEqual([
      facts.requestDate[0],
      facts.riskOwner[0],
    ]);
  });

  test('the tough questions are in that language', async () => {
    const { items } = await askToughQuestions(createRuleModel(), await addWrittenVersion(request));
    expect(
      detectLanguage(items.map(({ question, answer }) => `${question} ${answer}`).join('\n')),
    ).toBe(language);
  });

  test('no stock text reads as a figure or a name', () => {
    const { facts, challenges, factLabels, noRequest, noAnswer, partialAnswer } =
      LANGUAGE_PACKS[language].advice;
    const texts = [
      ...Object.values(facts).map(([question]) => question),
      ...Object.values(challenges),
      ...Object.values(factLabels),
      noRequest,
      noAnswer,
      partialAnswer,
    ];
    expect(
      texts
        .flatMap((text) => checkText(text, request.notes, language).flags)
        .filter(isInventionFlag),
    ).toEqual([]);
  });
});

test('every task fits 4,096 tokens with 40,000 characters and 12 headings', async () => {
  const headings =
    'Summary Requests Results Risks Priorities Sites People Safety Quality Suppliers Systems Legal'
      .split(' ')
      .map((text) => ({
        text,
        hint: 'What the directors need to know about this topic. '.repeat(4),
      }));
  const notes = `${NOTES_BY_LANGUAGE.en}\n${buildLongNotes(MAX_NOTES_CHARACTERS, 1)}`.slice(
    0,
    MAX_NOTES_CHARACTERS,
  );
  const request = await addWrittenVersion({
    ...buildRequest(notes),
    headings,
    formatKey: 'custom-id',
  });
  const engine = recordCalls(createRuleEngine());
  const model = createWriter(engine);

  await askCoach(model, request);
  await askToughQuestions(model, request);
  const { suggestions } = await reviewMemo(model, request);
  await applySuggestion(model, {
    ...request,
    suggestions,
    suggestion: suggestions[0],
    answer: 'Dana',
  });

  // Applying a suggestion makes no engine call.
  expect(engine.calls).toHaveLength(3);
  expect(
    Math.max(...engine.calls.map((call) => call.inputTokens + call.outputTokens)),
  ).toBeLessThanOrEqual(4096);
});
