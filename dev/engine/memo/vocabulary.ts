import { foldText } from '@preread/core/text';

const ATTENDANCE = `attendee attendance meeting_roles check-in something_fun til_?stede narvarande
  franvarande nedlagd_tid teilnehmende anwesend present(s|.es|es|i)$ presence excuse asistentes
  aanwezig afwezig`;

/** Patterns for the start of a folded word, in the ten languages. `_` is a space, `$` a word's end. */
const VOCABULARY = {
  /** Nothing under a heading with one of these belongs in a memo. */
  attendance: ATTENDANCE,
  procedure: `${ATTENDANCE} agenda minutes_(were|of|are|by) minuted meeting_(was|took) happy_new
    hope_everyone jump_right ask(s|ed)_(if|how|whether|about) this_call the_floor wrap_up
    talk(ing)?_about other_business board_prep meeting_notes ^notes_from fait_a domicilie
    dagsorden referent referat ordstyrer dirigent velkom justerare motet_(oppn|avslut)
    protokoll dagordning tagesordnung beschlussfahig ordre_du_jour proces-verbal convoca presidee
    seance orden_del_dia se_(celebra|levanta|cierra) ordine_del_giorno verbale presidenza notulen
    opent_de sluit_de vraagt_(of|zich|hoe|wa) relator ata$ acta$`,
  help: 'help$ advice',
  badNews: 'not_so_good bad_news went_wrong',
  metric: `revenue rev$ sales mrr arr$ bookings margin profit ebit cash burn runway churn growth grew
    users balance budget cost expenses order backlog pipeline headroom
    omsetning omsaetning omsattning inntekt indtaegt intakt utgift udgift overskud underskud resultat
    kassebeholdning budsjett kostnad umsatz kosten kontostand ausgaben einnahmen chiffre benefice excedent tresorerie
    deficit subvention ingresos gasto saldo presupuesto ricavi bilancio omzet winst begro inkomsten
    uitgaven receita caixa`,
  progress: `shipped signed launched delivered hired completed finished released restored grew joined
    promised owe$ owes$ handled levert lansert signert ansatt fullfort leveret levererat klar$
    abgeschlossen erledigt erstellt livre$ realise termine lanzado firmado completato afgerond
    opgeleverd concluid realizad`,
  outlook: `forecast expect goal next plan_to if_approved ^(should|fix|limit|add)$ hope_to plan_would planned organizing
    should_(close|sign|ship|start) series_[a-d]$
    venter neste naeste nasta prognos planer erwart nachste prevoi prevu prochain proxim prossim
    volgend`,
  possibility: 'could$ might$ kan$ konnte pourrait podria potrebbe',
  recommendation: `recommend i_propose we_propose prefer anbefal rekommend empfehl recommand recomi?end
    raccomand aanbevel voorkeur`,
  options: 'option alternativ opcion opzion optie opcao opcoes mulighed',
  feedback: 'feedback handled tilbakemelding aterkoppling ruckmeldung',
  openTopic: 'assum understand antar antag annahme hypothese supon ipotesi aanname premissa',
  status: `on_track off_track best_(month|quarter|year) worst_(month|quarter|year) as_of
    want_to_(agree|settle) leads_the i_rute im_plan op_schema`,
  finding: 'confirmed suspected no_sign caused root_cause bekreftet bestatigt',
  explanation: 'because due_to driven_by skyldes beror_pa en_raison debido',
  communication: 'next_update must_be_told notif informed neste_oppdatering varsl',
  /** A sentence that opens with one of these depends on the sentence before it. */
  reference: `^(this|that|these|those|it|they|which|because|after_that|maybe|say)$
    ^(dette|detta|begge|dies|davon|dafur|cela|donc|esto|questo|invece|dit|deze|omdat|isso)$`,
} as const;

export type Topic = keyof typeof VOCABULARY;

const PATTERNS = Object.entries(VOCABULARY).map(([topic, words]) => {
  const alternatives = words.replace(/\s+/g, '|').replaceAll('_', ' ').replaceAll('$', '\\b');
  return { topic: topic as Topic, pattern: new RegExp(`\\b(?:${alternatives})`) };
});

export function findTopics(text: string): Set<Topic> {
  const foldedText = foldText(text);
  return new Set(
    PATTERNS.filter(({ pattern }) => pattern.test(foldedText)).map(({ topic }) => topic),
  );
}
