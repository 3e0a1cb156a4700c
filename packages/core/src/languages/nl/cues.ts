import type { CueLexicon } from '../schema/cues';

export const cues: CueLexicon = {
  linkWords: `de het een van en of maar in te met bij naar als dan dat die onze ons hun tussen omdat
    tot per`,
  stopWords: `op aan voor door over uit om is zijn was waren geweest heeft hebben had wordt worden
    werd zal zullen zou kan kunnen moet moeten ik we wij je jij hij zij ze er zich dit deze niet
    geen nee ja zo ook nog al nu toen hier daar wie wat wanneer waar hoe waarom alle meer veel zeer
    na tegen onder zonder bedraagt bedroeg bedragen ligt staat momenteel eigenlijk eh uhm nou dus
    wel gaat cijfers`,
  spellings: 'ij aa oe ui sch heid cht uw _ge',
  inflectionSuffixes: 'en e s t d de den te ten er ing ingen',
  phrases: {
    ask: `vraag_aan vragen_om vraagt gevraagd verzoek* verzocht goedkeuren goed_te_keuren
      goedkeuring akkoord_nodig nodig voorstel* stelt_voor stellen_voor adviseer* aanbevel*
      moet_beslissen moet_besluiten ask`,
    need: 'nodig vereist willen zoeken graag',
    consent: 'goedkeuring akkoord instemming toestemming mandaat fiat een_ja een_besluit',
    decision: `besluit* besloten beslis* goedgekeurd aangenomen afgesproken afgewezen unaniem
      gekozen vastgesteld`,
    risk: `risico* *risico gevaar* dreig* bedreig* bezorgd vertra* geblokkeerd verlies verliez*
      verloren tekort* *tekort overschrijd* schending rechtszaak boete* storing* proble*
      ongeval* krap datalek*`,
    possibility: 'kan kunnen zou mogelijk',
    harm: 'opzeggen vertrekken staking* raken stilvallen',
    deadline: 'deadline* uiterlijk termijn* binnen vervalt verloopt',
    before: 'voor tegen',
    action: `moet moeten zal zullen gaat gaan actie acties actiepunt* todo volgende_stap* stuurt
      levert regelt`,
    owner: 'verantwoordelijk* eigenaar trekker leidt pakt regelt actiehouder',
    ownerVerb: 'is_verantwoordelijk',
    missingOwner: `iemand_moet moet_iemand iemand_zou geen_eigenaar zonder_eigenaar
      geen_verantwoordelijke niemand_is_verantwoordelijk wie_pakt`,
    impersonalAction: 'moet_worden moeten_worden moet_*_worden moet_nog_*_worden todo',
    obligation: 'moet moeten',
    qualifier: 'geschat* schatting* voorbehoud mits op_voorwaarde indicatie* indien_goedgekeurd',
    caveat: `ongecontroleerd* niet_gecontroleerd* niet_geaudit* voorlopig* excl exclusief
      voor_belasting* niet_*_gecontroleerd* ongeaudit*`,
    approximation: `ca circa ongeveer zo_n rond bijna ruim minstens minimaal maximaal meer_dan
      minder_dan`,
    negation: 'niet geen nooit niemand niets niks zonder noch',
    impliedNegation: `ontbre* mist gebrek afgewezen weiger* open* wacht* blijf* ongewijzigd*
      onbetaald* onopgelost* onmogelijk uitgesteld gestopt geannuleerd ontevreden onvoldoende
      unaniem nul alleen slechts`,
    exception: 'tenzij zonder',
    uncertainty: `niet_besloten niet_beslist niet_bevestigd geen_besluit nog_open onbeslist
      onduidelijk* onzeker* onbekend`,
    unconfirmed: 'tbc tbd ntb onbevestigd* nog_te_bevestigen nog_checken',
    hedge: 'misschien wellicht waarschijnlijk vermoedelijk ik_denk hopelijk blijkbaar zou_kunnen',
    tentative: `kan kunnen zou zouden of als indien mogelijk* overwe* onderzo* voorstel* aanname*
      denk* lijkt hoop* hopen open vraag nog_te`,
    projection: 'verwacht* plan* gepland doel* prognose* tot',
    correction: `eigenlijk correctie gecorrigeerd ik_bedoel sorry nee_wacht moet_zijn gewijzigd_naar
      verplaatst_naar verschoven_naar bijgesteld is_nu`,
    replacement: 'niet in_plaats_van ipv',
    alternative: 'of',
    attribution: 'zegt zei',
    comparison: 'omhoog omlaag begro* vorig*',
    metric: `omzet* inkomsten verkoop resultaat winst* marge* kas kaspositie liquiditeit schuld*
      reserve* ebitda saldo`,
    attendance: 'aanwezig* afwezig* deelnemers notulist notulen agenda rondvraag',
    chatter: 'eh uhm hoi hallo bedankt oké nou haha',
    person: 'ik we wij je jij hij zij ze',
    reference: 'dit deze hij zij ze hiervoor',
    interrogative: `wie wat wanneer waar waarom hoe hoeveel welk* moet moeten kan kunnen is zijn
      heeft hebben wordt zullen gaan`,
    clauseStart: `maar en_dan en_we verder daarnaast omdat dus terwijl echter tenslotte
      niet_alleen`,
  },
  names: {
    honorifics: 'dhr mevr mevrouw meneer heer dr',
    givenNames: `piet pieter kees henk willem jeroen bram daan sander maarten joost sanne anouk
      femke marieke lotte saskia`,
    companySuffixes: 'bv nv',
    capitalizedTerms: `bestuur raad commissarissen directie directeur voorzitter commissie bedrijf
      groep algemene vergadering optie fase nederland europa nederlandse duitse franse belgische
      britse engelse amerikaanse europese spaanse italiaanse chinese`,
    capitalizesNouns: false,
  },
  register: {
    chatOpeners: `natuurlijk zeker uiteraard hallo hier_is_de hier_is_het hier_is_een hier_is_uw
      hier_is_je hieronder_staat hieronder_vindt ik_hoop_dat_dit laat_het_me_weten laat_me_weten
      aarzel_niet als_ai als_taalmodel met_vriendelijke_groet met_vriendelijke_groeten bedankt`,
    fillerOpeners: `het_is_belangrijk_op_te_merken_dat het_is_belangrijk_om_op_te_merken_dat
      het_is_vermeldenswaard_dat het_is_het_vermelden_waard_dat opgemerkt_moet_worden_dat kortom,
      samengevat, al_met_al,`,
    fillerWords: 'uiteraard eerlijk_gezegd in_feite vanzelfsprekend',
    hedgeOpeners: 'naar_mijn_mening, volgens_mij,',
    hedgeWords: 'misschien wellicht waarschijnlijk vermoedelijk hopelijk blijkbaar enigszins',
    verbFinalOpener: 'Er geldt dat',
  },
};
