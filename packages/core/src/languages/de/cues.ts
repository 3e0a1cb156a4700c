import type { CueLexicon } from '../schema/cues';

export const cues: CueLexicon = {
  linkWords: `der die das den dem des eine einer einen einem eines und oder aber in im am für von
    vom zum zur bei beim über durch gegen als dass weil zwischen unsere unser sowie`,
  stopWords: `ein an auf aus mit nach vor zu um bis ist sind war waren sein hat haben hatte hatten
    wird werden wurde wurden worden soll sollen sollte kann können könnte muss müssen ich wir du er
    sie es ihr uns sich man dies diese dieser dieses nicht kein keine nein ja so auch noch nur schon
    sehr jetzt dann da hier wer was wann wo wie warum wenn ob alle mehr unter pro beträgt betrug
    betragen liegt lag liegen beläuft belief derzeit eigentlich tatsächlich äh ähm halt also fuer
    ueber gibt zahlen`,
  spellings: 'ä ö ü ß sch ung_ ungen_ keit _zu tz cht ck',
  inflectionSuffixes: 'en er es e s n t et te ten em ern ung ungen',
  phrases: {
    ask: `bitte bitten bittet gebeten antrag* beantrag* genehmigen freigeben freigabe zustimmen
      zustimmung_erforderlich zur_genehmigung wir_brauchen benötig* brauche vorschlag schlagen_vor
      empfehle* empfiehlt entscheiden entscheidung_nötig ask`,
    need: 'brauche brauchen braucht benötig* nötig erforderlich möchten wollen erbitten',
    consent: `freigabe zustimmung genehmigung das_ok ein_ok ok_vom ein_ja mandat vollmacht
      beschluss entscheidung`,
    decision: `beschluss beschlüsse beschlossen beschließt entschied* entscheidung* genehmigt
      angenommen abgelehnt einstimmig* vereinbart gewählt freigegeben`,
    risk: `risik* *risiko *risiken gefahr* gefährd* droh* sorge bedenken verzög* verspät*
      verzug blockiert verlust* verlier* verloren defizit* fehlbetrag überschreit* verstoß
      klage* strafe ausfall* *ausfall problem* engpass* *engpass unfall kündig*
      knapp_werden wird_knapp wird_*_*_knapp datenleck`,
    possibility: 'könnte könnten falls dürfte',
    harm: 'abspring* kündig* streik* stopp* klagen belasten wegfallen',
    deadline: 'frist* *frist bis spätestens fällig termin stichtag innerhalb',
    before: 'vor vor_dem',
    action: `muss müssen soll sollen wird todo to_do maßnahme* aufgabe* nächste_schritte kümmert
      klärt klären schickt liefert`,
    owner: 'verantwort* zuständig* übernimmt leitet kümmert federführ*',
    ownerVerb: 'verantwortet',
    missingOwner: `jemand_muss jemand_soll* muss_jemand sollte_jemand niemand_*_zuständig
      niemand_zuständig kein_verantwortlich* ohne_verantwortlich* wer_übernimmt wer_kümmert`,
    impersonalAction: 'muss_*_werden müssen_*_werden muss_noch_*_werden man_muss todo',
    obligation: 'muss müssen',
    qualifier: 'geschätzt* schätzung* vorbehalt* vorausgesetzt falls_genehmigt',
    caveat: `ungeprüft* untestiert* nicht_testiert nicht_geprüft vorläufig* unverbindlich* zzgl
      zuzüglich exkl vor_steuern nicht_*_geprüft`,
    approximation: `ca circa etwa rund ungefähr knapp fast bis_zu mindestens höchstens maximal
      mehr_als weniger_als`,
    negation: 'nicht kein keine keinen keiner keinem keines nie niemals niemand nichts ohne weder',
    impliedNegation: `fehl* mangel* abgelehnt lehnt verweiger* verzicht* aussteh* steht_*_aus offen
      weiterhin unverändert* unbezahlt* ungelöst* ungenutzt* unmöglich verschoben gestoppt abgesagt
      unzufrieden unzureichend* einstimmig* entfäll* null nur`,
    exception: 'vor ohne',
    uncertainty: `nicht_entschieden nicht_beschlossen nicht_bestätigt keine_entscheidung noch_offen
      unentschieden ungeklärt unklar* unsicher* unbekannt verdacht`,
    unconfirmed: 'tbc tbd unbestätigt* noch_zu_bestätigen noch_zu_prüfen',
    hedge: `vielleicht eventuell evtl möglicherweise vermutlich wahrscheinlich ich_glaube womöglich
      anscheinend hoffentlich könnte* dürfte*`,
    tentative: `kann können könnte* soll* dürfte* würde* ob falls wenn sofern voraussichtlich
      möglich* erwäg* prüf* geprüft vorschlag* annahme* glaub* schein* hoff* offen frage* aussteh*
      steht_*_aus`,
    projection: 'erwart* plan* geplant ziel* prognos* über unter',
    correction: `eigentlich tatsächlich korrektur korrigiert berichtig* ich_meine sorry nein_doch
      richtig_ist geändert_auf verschoben_auf ist_jetzt`,
    replacement: 'nicht statt anstatt anstelle_von',
    alternative: 'oder',
    attribution: 'sagt sagte meint',
    comparison: 'um budget* vorjahr* vormonat*',
    metric: `umsatz* umsätze erlös* einnahmen ergebnis gewinn* marge* liquidität kontostand kasse
      schulden eigenkapital ebit ebitda auslastung auftragsbestand mitarbeiterzahl`,
    attendance: `anwesend* abwesend* teilnehmende teilnehmer entschuldigt protokollführ*
      schriftführ* tagesordnung beschlussfähig`,
    chatter: 'äh ähm hallo danke tschüss okay naja haha',
    person: 'ich wir du er',
    reference: 'dies diese dieser dieses dafür es er sie',
    interrogative: `wer was wann wo warum wie welche* soll* kann können ist sind hat haben wird
      wollen gibt müssen`,
    clauseStart: `aber und_dann und_wir außerdem weil allerdings während sondern danach schließlich
      nicht_nur`,
  },
  names: {
    honorifics: 'herr herrn frau dr prof',
    givenNames: `klaus jürgen stefan andreas wolfgang markus uwe lukas florian tobias matthias
      sabine petra monika ursula claudia julia katrin stefanie`,
    companySuffixes: 'gmbh ag',
    capitalizedTerms: `vorstand aufsichtsrat geschäftsführung geschäftsführer gesellschaft
      unternehmen management team vertrieb einkauf abteilung leitung niemand jemand`,
    capitalizesNouns: true,
  },
  register: {
    chatOpeners: `gerne gern natürlich selbstverständlich hallo hier_ist_das hier_ist_der
      hier_ist_die hier_ist_ihr hier_ist_ein hier_ist_eine ich_hoffe,_das ich_hoffe,_dies
      lassen_sie_mich_wissen lassen_sie_es_mich bei_fragen bei_weiteren_fragen für_rückfragen als_ki
      als_sprachmodell sehr_geehrte_damen mit_freundlichen_grüßen viele_grüße vielen_dank`,
    fillerOpeners: `es_ist_wichtig_zu_beachten_dass es_ist_wichtig_zu_betonen_dass
      es_ist_anzumerken_dass es_sei_angemerkt_dass es_ist_erwähnenswert_dass
      zusammenfassend_lässt_sich_sagen_dass kurz_gesagt, wie_bereits_erwähnt,`,
    fillerWords: `im_grunde_genommen im_grunde ehrlich_gesagt selbstverständlich bekanntlich
      sozusagen gewissermaßen`,
    hedgeOpeners: 'ich_denke, ich_glaube, wir_glauben, es_scheint,',
    hedgeWords: `vielleicht möglicherweise eventuell vermutlich womöglich hoffentlich anscheinend
      wahrscheinlich`,
    verbFinalOpener: 'Es gilt, dass',
  },
};
