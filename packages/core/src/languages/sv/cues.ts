import type { CueLexicon } from '../schema/cues';

export const cues: CueLexicon = {
  linkWords: `och i på till av för med från en ett den som att om eller men vid mot efter mellan än
    eftersom vår våra sin sina hos`,
  stopWords: `är var vara varit har hade ha blir blev bli blivit ska skall skulle vill ville kan
    kunde måste bör jag vi du ni han hon de det detta denna dessa sig mig oss dem deras inte ej
    ingen inga inget nej ja så också nu då när här där vad vem hur varför något någon några mycket
    mer mest alla andra bara lite upp ut in ner över under före fortfarande ännu får fick fått genom
    utan nästa ligger uppgår uppgick egentligen faktiskt eh liksom alltså per samt inom enligt
    kommer även därför siffror siffrorna`,
  spellings: 'ä ö å _för ning_ arna_ erna_ orna_ ade_ ades_ _upp tt_ het_ heten heter skap ck',
  inflectionSuffixes: 'en et er ar or na arna erna orna a e s n ens ets ade at ing ingen ingar',
  phrases: {
    ask: `ber begär* ombeds ansök* godkänna godkännas för_godkännande behöver_godkännande
      behöver_beslut vi_behöver jag_behöver föreslår föreslås förslag rekommenderar hemställ*
      måste_besluta ask`,
    need: 'behöver behövs kräver krävs önskar vill_ha måste_ha söker',
    consent: `godkännande styrelsens_ok ok_från ok_på ett_ja klartecken samtycke fullmakt mandat
      beslut`,
    decision: `beslut* bestäm* godkänd* godkänt godkände* enades enhällig* avslog* valdes väljs
      antogs`,
    risk: `risk* *risk *risken *risker fara hot hotar oro orolig* försen* blockera* förlust*
      förlora* tappa* underskott* överskrid* brott stämning tvist* brist* problem*
      avvikelse* avbrott saknar olyck* reklamera* över_budget ansträngd läcka*`,
    possibility: 'kan ifall',
    harm: 'drabba* sluta säga_upp strejk* stoppa* kosta_oss',
    deadline: 'deadline senast frist* *frist inom förfall* löper_ut',
    before: 'före innan till',
    action: `ska skall måste kommer_att åtgärd* uppgift* följer_upp skickar levererar återkommer
      nästa_steg todo`,
    owner: 'ansvar* äger ägare ägs leder leds följer_upp',
    ownerVerb: 'ansvarar är_ansvarig',
    missingOwner: `någon_måste någon_bör någon_ska någon_behöver ingen_äger ingen_ägare
      ingen_ansvar* utan_ansvarig saknar_ansvarig vem_tar`,
    impersonalAction: 'måste_*as behöver_*as todo',
    obligation: 'måste',
    qualifier: 'estim* förbehåll förutsatt förutsätt* villkora* om_godkänt',
    caveat: `oreviderad* oreviderat ej_revider* inte_revider* preliminär* uppskatta* exkl exklusive
      före_skatt inte_*_revider*`,
    approximation: `ca cirka ungefär omkring runt nästan upp_till minst högst drygt knappt mer_än
      mindre_än`,
    negation: 'inte ej ingen inget inga ingenting aldrig utan varken icke',
    impliedNegation: `sakna* avvis* avsl* vägra* återstår kvarstår väntar avvakt* fortfarande
      oförändra* osignera* obetal* olöst omöjlig* uppskjut* stopp* inställ* missnöj* otillräcklig*
      enhällig* utebli* noll bara endast`,
    exception: 'förrän utan',
    uncertainty: `inte_bestämt inte_beslutat ej_beslutat inte_avgjort inte_bekräfta* ej_bekräfta*
      inget_beslut oklar* osäker* osäkra okänd okänt misstänk*`,
    unconfirmed: 'tbc tbd obekräfta* ska_bekräftas måste_bekräftas dubbelkoll*',
    hedge: `kanske möjligen troligen eventuellt ev jag_tror förmodligen antagligen kan_bli
      kan_komma_att`,
    tentative: `kan kunde bör skulle huruvida om_vi ifall möjlig* överväg* föresl* antar antas
      sannolik* tror verkar hoppas öppen öppet fråga* över återstår`,
    projection: 'vänta* förvänta* plan* mål* prognos* beräkna* under',
    correction: `egentligen faktiskt rättelse rättat_till korriger* jag_menar förlåt nej_vänta
      ska_vara ändrat_till ändrad_till flyttad_till flyttat_till justerat_till är_nu`,
    replacement: 'inte ej i_stället_för istället_för',
    alternative: 'eller',
    attribution: 'säger sa menar',
    comparison: 'upp ner budget* i_fjol förra',
    metric: `omsättning* intäkt* försäljning* resultat* vinst* marginal* kassa* likviditet* skuld*
      ebitda anställda orderstock* saldo`,
    attendance: `närvarande frånvarande deltagare justerare mötet_öppna* mötet_avsluta* dagordning
      protokollförare`,
    chatter: 'eh öh hej tack liksom okej välkomna haha',
    person: 'jag vi du ni han hon',
    reference: 'detta det denna dessa han hon',
    interrogative: 'vem vad när var varför hur vilk* ska bör kan är har vill blir måste',
    clauseStart: `men och_sen och_sedan och_vi och_det så_vi eftersom dessutom medan däremot
      slutligen inte_bara`,
  },
  names: {
    honorifics: 'herr fru dr',
    givenNames: `lars karl erik anders johan nils mikael olof gustav fredrik sven oskar eva karin
      kristina lena sara kerstin malin elin linnea johanna`,
    companySuffixes: 'ab',
    capitalizedTerms: `styrelsen ordförande bolaget företaget ledningen koncernen direktör stämman
      alternativ fas ekonomi sverige`,
    capitalizesNouns: false,
  },
  register: {
    chatOpeners: `självklart visst absolut hej här_är_ett här_är_en här_är_ditt här_är_din
      här_är_promemorian här_kommer hoppas_detta hoppas_att_detta jag_hoppas_att_detta hör_av_dig
      säg_till_om låt_mig_veta som_en_ai som_språkmodell med_vänliga_hälsningar med_vänlig_hälsning
      vänliga_hälsningar tack`,
    fillerOpeners: `det_är_värt_att_notera_att det_är_viktigt_att_notera_att
      det_är_värt_att_nämna_att det_bör_noteras_att det_bör_nämnas_att observera_att kort_sagt,
      sammanfattningsvis,`,
    fillerWords: 'självklart naturligtvis givetvis i_grund_och_botten ärligt_talat helt_enkelt',
    hedgeOpeners: `det_verkar_som_att det_verkar_som_om det_ser_ut_som_att jag_tror_att
      vi_tror_att`,
    hedgeWords: 'kanske möjligen möjligtvis troligen förmodligen antagligen förhoppningsvis',
  },
};
