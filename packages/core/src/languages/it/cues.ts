import type { CueLexicon } from '../schema/cues';

export const cues: CueLexicon = {
  linkWords: `il lo la i gli le l un una uno di del della dei delle dell degli a al alla ai alle all
    da dal dalla in nel nella nell con su sul sulla per tra fra e ed o ma che nostro nostra perché`,
  stopWords: `è sono era erano stato stata stati essere sarà ha hanno abbiamo aveva avere deve
    devono può possono potrebbe io noi lui lei loro si ci ne mi questo questa questi quello ciò non
    no sì più molto anche già ancora se come quando dove cosa chi cui tutto tutti prima dopo contro
    entro senza suo sua pari ammonta ammontano attesta attualmente realtà ehm cioè allora quindi
    viene cifre`,
  spellings: 'zion à è ò ù gli cch zz tà_ tto_ ato_ ati_ nti_ ggi',
  inflectionSuffixes: 'a e i o are ere ire ato ata ati ate ito ita ano ono era zione zioni',
  phrases: {
    ask: `chied* richie* approvare autorizzare per_approvazione serve servono bisogno via_libera
      propon* proposta raccomand* deve_decidere ask`,
    need: 'serve servono occorre bisogno necessari* vogliamo vorremmo',
    consent: 'approvazione autorizzazione l_ok consenso mandato delibera una_decisione',
    decision: `decis* decid* deliber* approvat* approva concordat* votat* respint* unanimità
      elett*`,
    risk: `risch* minacc* pericol* preoccup* ritard* blocc* perdit* perso perdere deficit
      disavanzo sforament* violazion* contenzios* penal* sanzion* guast* problem* carenz*
      incident* fuga_di_dati`,
    possibility: 'potrebbe potrebbero in_caso',
    harm: 'disdire recedere sciopero colpire fermar* costarci',
    deadline: 'scadenz* scade entro termine al_più_tardi',
    before: 'prima_di prima_del',
    action: `deve devono dovrà dobbiamo devo bisogna occorre azione azioni da_fare todo
      prossimi_passi invierà invia`,
    owner: 'responsabil* incaric* a_cura_di si_occupa se_ne_occupa guida referente',
    ownerVerb: 'è_responsabile si_occupa',
    missingOwner: `qualcuno_deve qualcuno_dovr* nessun_responsabile senza_responsabile
      nessuno_se_ne_occupa chi_se_ne_occupa`,
    impersonalAction: 'bisogna_*re occorre_*re todo',
    obligation: 'da_fare',
    qualifier: `stim* con_riserva soggetto_a soggetta_a subordinat* a_condizione salvo
      se_approvato`,
    caveat: `non_revisionat* non_certificat* non_verificat* provvisori* preliminar* iva_esclusa
      ante_imposte non_*_revisionat* non_*_certificat* non_audit*`,
    approximation: 'circa quasi intorno_a all_incirca almeno al_massimo più_di meno_di',
    negation: 'non no mai nessun* niente nulla senza',
    impliedNegation: `manc* assen* priv* rifiut* respin* rest* attesa ancora invariat* impossibil*
      rinvi* sospes* annull* abbandon* insoddisf* insufficient* unanim* zero solo`,
    exception: 'prima senza',
    uncertainty: `non_deciso non_ancora_deciso non_è_deciso da_decidere nessuna_decisione
      non_confermat* incert* sconosciut* in_sospeso sospett*`,
    unconfirmed: 'tbc tbd da_confermare da_verificare',
    hedge: 'forse magari probabilmente penso_che credo_che potrebbe*',
    tentative: `può possono potrebbe* dovrebbe* sarebbe* se possibil* valut* propo* ipote* pens*
      sembr* sper* apert* question* resta*`,
    projection: 'prev* attes* pian* obiettiv* oltre fino_a',
    correction: `in_realtà anzi correzione corretto_a rettific* volevo_dire scusa scusate
      spostat*_al rinviat*_al rivist*_a ora_è`,
    replacement: 'non invece_di anziché',
    alternative: 'o oppure',
    attribution: 'dice sostiene',
    comparison: 'budget scorso precedente',
    metric: `ricavi fatturato vendite risultato utile margin* cassa liquidità debit* organico ebitda
      saldo`,
    attendance: 'presenti assenti partecipanti ordine_del_giorno verbalizz*',
    chatter: 'ehm ciao grazie boh vabbè buongiorno',
    person: 'io noi lui lei loro',
    reference: 'questo questa ciò esso lui lei',
    interrogative: 'chi che cosa quando dove perché come quant* qual* dobbiamo dovremmo possiamo',
    clauseStart: 'ma e_poi poi inoltre perché quindi però mentre tuttavia infine non_solo',
  },
  names: {
    honorifics: 'sig signor signora dott dottor dottoressa ing avv',
    givenNames: `giuseppe giovanni mario luigi francesco luca matteo alessandro paolo roberto
      stefano andrea giulia francesca paola valentina`,
    companySuffixes: 'srl spa',
    capitalizedTerms: `consiglio amministrazione amministratore delegato direttivo direzione
      direttore generale presidente comitato società azienda gruppo assemblea associazione opzione
      fase italia europa`,
    capitalizesNouns: false,
  },
  register: {
    chatOpeners: `certo certamente ciao buongiorno ecco_il ecco_la ecco_un ecco_una spero_che_questo
      spero_che_ti spero_sia fammi_sapere mi_faccia_sapere non_esitare non_esiti
      resto_a_disposizione in_quanto_ia come_modello_linguistico cordiali_saluti distinti_saluti
      grazie`,
    fillerOpeners: `è_importante_notare_che è_importante_sottolineare_che vale_la_pena_notare_che
      va_notato_che va_sottolineato_che si_noti_che in_conclusione, in_sintesi, tutto_sommato,`,
    fillerWords: 'fondamentalmente ovviamente onestamente francamente',
    hedgeOpeners: 'a_mio_parere, secondo_me, a_quanto_pare, forse',
    hedgeWords: 'forse probabilmente apparentemente presumibilmente',
  },
};
