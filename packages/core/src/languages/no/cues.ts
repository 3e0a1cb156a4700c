import type { CueLexicon } from '../schema/cues';

export const cues: CueLexicon = {
  linkWords: `og i på til av for med fra en et ei den som at om eller men ved mot etter mellom enn å
    fordi vår våre sin sine hos`,
  stopWords: `er var være vært har hadde ha blir ble bli blitt skal skulle vil ville kan kunne må
    bør jeg vi du dere han hun de det dette denne disse seg meg oss dem deres ikke ingen nei ja så
    også nå da når her der hva hvem hvor hvordan hvorfor noe noen mye mer mest alle andre bare litt
    opp ut inn ned over under før hvis fortsatt ennå får fikk fått gjennom uten neste ligger utgjør
    utgjorde egentlig faktisk eh ehm liksom altså per samt innen derfor tall tallene`,
  spellings: `æ ø å sjon øy kj gj het_ heten heter _opp _utg _utv _uts _innt _avt sje skap tt_ øke
    ert_ _tj nn_`,
  inflectionSuffixes: 'en et er ene e a s ens ets te ing ingen inger',
  phrases: {
    ask: `ber be_om bes forespør* anmod* godkjenne godkjennes til_godkjenning trenger_godkjenning
      trenger_vedtak vi_trenger jeg_trenger søker søknad* foreslår foreslås forslag anbefaler
      innstilling må_beslutte må_vedta ask`,
    need: 'trenger trengs behov behøver krever kreves ønsker vil_ha må_ha søker',
    consent: `godkjenning godkjennelse styrets_ok ok_fra ok_på et_ja klarsignal samtykke fullmakt
      mandat tilslutning vedtak beslutning`,
    decision: `vedta* vedtok beslut* bestemt* godkjent godkjente enige enstemmig* avslått valgt
      avgjort`,
    risk: `risik* *risiko *risikoen fare trussel truer bekymr* forsink* blokkert tap tapte
      taper miste* underskudd* overskrid* sprengt brudd søksmål tvist* svikt* problem*
      avvik* nedetid mangel ulykke* over_budsjett stram lekkasje*`,
    possibility: 'kan hvis dersom',
    harm: 'ramme* slutte si_opp sier_opp streik* stoppe* saksøke koste_oss',
    deadline: 'frist* *frist *fristen innen senest forfall* utløper',
    before: 'før til',
    action: 'skal må vil_*e tiltak oppgave* følger_opp følge_opp sender leverer neste_steg todo',
    owner: 'ansvar* eier eies leder ledes følger_opp',
    ownerVerb: 'har_ansvar* er_ansvarlig',
    missingOwner: `noen_må noen_bør noen_skal ingen_eier ingen_ansvarlig ingen_har_ansvar* uten_eier
      uten_ansvarlig mangler_ansvarlig hvem_tar`,
    impersonalAction: 'må_*es todo',
    obligation: 'må',
    qualifier: `estim* anslag* anslått anslås forbehold forutsatt forutsetter betinget
      hvis_godkjent`,
    caveat: 'urevider* ikke_revider* foreløpig* ekskl eksklusiv* eks_mva før_skatt ikke_*_revider*',
    approximation: `ca cirka omtrent rundt om_lag nesten opptil inntil minst maks mer_enn
      mindre_enn`,
    negation: 'ikke ingen intet ingenting aldri uten verken hverken ei_heller',
    impliedNegation: `mangl* avvis* avsl* nekt* gjenstår utestår venter avvent* fortsatt uendret
      usignert ubetalt uløst umulig utsatt stopp* stans* avlys* misfornøyd* utilstrekkelig*
      enstemmig* null bare kun`,
    exception: 'før uten',
    uncertainty: `ikke_bestemt ikke_besluttet ikke_avgjort ikke_avklart ikke_vedtatt ikke_bekreftet
      ingen_beslutning uavklart* usikker* usikre uklar* ukjent mistanke`,
    unconfirmed: 'tbc tbd ubekreftet må_bekreftes må_sjekkes dobbeltsjekk*',
    hedge: `kanskje muligens trolig sannsynligvis jeg_tror antakelig forhåpentligvis kan_bli
      kan_komme_til`,
    tentative: `kan kunne bør ville hvorvidt om_vi hvis dersom mulig* vurder* foresl* antar antas
      antakelig tror synes virker håper åpen åpent spørsmål* gjenstår`,
    projection: 'vent* forvent* plan* mål* prognose* over under',
    correction: `egentlig faktisk rettelse rettet_til korriger* jeg_mener unnskyld nei_vent
      skal_være endret_til flyttet_til utsatt_til justert_til justert_ned justert_opp er_nå`,
    replacement: 'ikke i_stedet_for istedenfor',
    alternative: 'eller',
    attribution: 'sier sa mener',
    comparison: 'opp ned budsjett* i_fjor forrige',
    metric: `omsetning* inntekt* salg resultat* overskudd* margin* kontant* likviditet*
      bankinnskudd* gjeld egenkapital* ebitda årsverk ansatte ordrereserve* saldo`,
    attendance: `til_stede tilstede deltaker* deltager* fravær* referent* møteleder ordstyrer
      dagsorden saksliste`,
    chatter: 'eh ehm hei takk liksom ok okei velkommen haha',
    person: 'jeg vi du dere han hun',
    reference: 'dette det denne disse han hun',
    interrogative: 'hvem hva når hvor hvorfor hvordan hvilke* skal bør kan er har vil blir må',
    clauseStart: `men og_så og_vi og_det så_vi fordi dessuten videre mens imidlertid til_slutt
      ikke_bare`,
  },
  names: {
    honorifics: 'herr fru dr',
    givenNames: `ola kari ole lars knut bjørn nils erik anders geir morten terje kjell arne henrik
      magnus ingrid anne inger liv marit astrid hilde silje nora solveig kristin`,
    companySuffixes: 'asa',
    capitalizedTerms: `styret styreleder selskapet ledelsen konsernet administrasjonen daglig leder
      direktør generalforsamlingen alternativ fase økonomi norge`,
    capitalizesNouns: false,
  },
  register: {
    chatOpeners: `selvfølgelig selvsagt hei her_er_notatet her_er_et her_er_en her_er_ditt
      her_kommer håper_dette jeg_håper_dette gi_meg_beskjed gi_beskjed_hvis si_fra_hvis si_ifra_hvis
      ta_gjerne_kontakt som_en_ki som_en_ai som_språkmodell med_vennlig_hilsen vennlig_hilsen takk`,
    fillerOpeners: `det_er_verdt_å_merke_seg_at det_er_viktig_å_merke_seg_at det_er_verdt_å_nevne_at
      det_bør_nevnes_at det_bør_bemerkes_at det_skal_bemerkes_at vi_gjør_oppmerksom_på_at kort_sagt,
      alt_i_alt, oppsummert,`,
    fillerWords: 'selvfølgelig selvsagt liksom i_bunn_og_grunn ærlig_talt rett_og_slett',
    hedgeOpeners: `det_ser_ut_til_at det_virker_som_om det_virker_som_at det_kan_virke_som_om
      jeg_tror_at vi_tror_at jeg_tror vi_tror`,
    hedgeWords: 'kanskje muligens trolig sannsynligvis antakelig forhåpentligvis tilsynelatende',
  },
};
