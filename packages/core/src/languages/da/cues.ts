import type { CueLexicon } from '../schema/cues';

export const cues: CueLexicon = {
  linkWords: `og i på til af for med fra en et den som at om eller men ved mod efter mellem end
    fordi vores sin sine hos`,
  stopWords: `er var være været har havde have bliver blev blive blevet skal skulle vil ville kan
    kunne må bør jeg vi du jer han hun de det dette denne disse sig mig os dem deres ikke ingen nej
    ja så også nu da når her der hvad hvem hvor hvordan hvorfor noget nogen nogle meget mere mest
    alle andre bare kun lidt op ud ind ned over under før hvis fortsat stadig endnu får fik fået
    gennem uden næste ligger udgør udgjorde egentlig faktisk øh altså pr samt inden derfor tal
    tallene`,
  spellings: `æ ø å øj heden heder _ud ejd æt æg æn æl æs æk æf æv øb øg _indt _afta skab eret_
    ede_`,
  inflectionSuffixes: 'en et er erne ene e s ens ets ede te ing ingen inger',
  phrases: {
    ask: `beder bedes anmod* ansøg* godkende godkendes til_godkendelse brug_for vi_mangler foreslår
      foreslås forslag anbefaler indstill* skal_beslutte ask`,
    need: 'brug_for behøver behov kræver kræves ønsker vil_have skal_have søger',
    consent: `godkendelse bestyrelsens_ok ok_fra ok_til et_ja samtykke fuldmagt mandat opbakning
      beslutning`,
    decision: `vedtag* vedtog beslut* bestemt* godkendt* enige enstemmig* afvist valgt valgtes
      afgjort`,
    risk: `risik* risici *risiko *risikoen fare trussel truer bekymr* forsink* blokeret tab
      tabte miste* underskud* overskrid* brud retssag* tvist* svigt* problem* afvigelse*
      nedbrud mangel ulykke* over_budget stram lækage*`,
    possibility: 'kan hvis',
    harm: 'ramme* opsige* strejke* stoppe* sagsøge koste_os',
    deadline: 'frist* *frist *fristen deadline inden senest forfald* udløber',
    before: 'før til',
    action: 'skal må vil_*e tiltag opgave* følger_op følge_op sender leverer næste_skridt todo',
    owner: 'ansvar* ejer ejes leder ledes følger_op tovholder',
    ownerVerb: 'har_ansvar* er_ansvarlig',
    missingOwner: `nogen_skal nogen_må nogen_bør ingen_ejer ingen_ansvarlig ingen_har_ansvar*
      uden_ejer uden_ansvarlig mangler_ansvarlig hvem_tager`,
    impersonalAction: 'der_skal_*es todo',
    obligation: 'skal',
    qualifier: 'estim* anslå* skøn* forbehold forudsat forudsæt* betinget hvis_godkendt',
    caveat: 'urevider* ikke_revider* foreløbig* ekskl eksklusiv* før_skat ikke_*_revider*',
    approximation: 'ca cirka omtrent omkring næsten op_til mindst højst maks mere_end mindre_end',
    negation: 'ikke ingen intet ingenting aldrig uden hverken ej',
    impliedNegation: `mangl* afvis* afsl* nægt* udestår venter afvent* fortsat stadig uændre*
      ubetalt uløst umulig* udsat udskudt stop* aflys* utilfreds* utilstrækkelig* enstemmig* nul
      kun`,
    exception: 'før uden',
    uncertainty: `ikke_bestemt ikke_besluttet ikke_afgjort ikke_afklaret ikke_bekræftet
      ingen_beslutning uafklare* usikker* usikre uklar* ukendt mistanke`,
    unconfirmed: 'tbc tbd ubekræftet skal_bekræftes skal_tjekkes dobbelttjek*',
    hedge: 'måske muligvis sandsynligvis formentlig jeg_tror forhåbentlig kan_blive kan_komme_til',
    tentative: `kan kunne bør ville hvorvidt om_vi hvis såfremt mulig* overvej* vurder* foresl*
      antag* tror synes virker håber åben åbent spørgsmål* udestår`,
    projection: 'vent* forvent* plan* mål* prognose* over under',
    correction: `egentlig faktisk rettelse rettet_til korriger* jeg_mener undskyld nej_vent
      skal_være ændret_til flyttet_til udskudt_til justeret_til er_nu`,
    replacement: 'ikke i_stedet_for',
    alternative: 'eller',
    attribution: 'siger sagde mener',
    comparison: 'op ned budget* sidste forrige',
    metric: `omsætning* indtægt* salg resultat* overskud* margin* kassebeholdning* likvid* gæld
      egenkapital* ebitda årsværk ansatte ordrebeholdning* saldo`,
    attendance: 'til_stede tilstede deltagere fravær* afbud referent* dirigent ordstyrer dagsorden',
    chatter: 'øh øhm hej tak okay velkommen haha',
    person: 'jeg vi du han hun',
    reference: 'dette det denne disse han hun',
    interrogative: `hvem hvad hvornår hvor hvorfor hvordan hvilke* skal bør kan er har vil bliver
      må`,
    clauseStart: 'men og_så og_vi og_det så_vi fordi desuden derudover mens til_sidst ikke_kun',
  },
  names: {
    honorifics: 'hr fru dr',
    givenNames: `jens lars søren niels henrik rasmus mads jesper mikkel frederik kirsten mette hanne
      helle lone camilla pia freja susanne`,
    companySuffixes: 'aps',
    capitalizedTerms: `bestyrelsen formanden selskabet virksomheden ledelsen direktionen koncernen
      direktør generalforsamlingen alternativ fase økonomi danmark`,
    capitalizesNouns: false,
  },
  register: {
    chatOpeners: `selvfølgelig naturligvis hej her_er_notatet her_er_et her_er_en her_er_dit
      her_kommer håber_dette jeg_håber_dette jeg_håber,_at_dette sig_til,_hvis sig_til_hvis
      lad_mig_vide som_en_ai som_sprogmodel med_venlig_hilsen venlig_hilsen tak`,
    fillerOpeners: `det_er_værd_at_bemærke_at det_er_vigtigt_at_bemærke_at det_er_værd_at_nævne_at
      det_skal_bemærkes_at det_bør_bemærkes_at bemærk_at kort_sagt, alt_i_alt,`,
    fillerWords: 'selvfølgelig naturligvis i_bund_og_grund ærligt_talt simpelthen',
    hedgeOpeners: 'det_ser_ud_til_at det_lader_til_at det_virker_som_om jeg_tror_at vi_tror_at',
    hedgeWords: 'måske muligvis formentlig sandsynligvis forhåbentlig tilsyneladende',
  },
};
