import type { FigureLexicon } from '../schema/figures';

export const figures: FigureLexicon = {
  decimalMark: ',',
  allowsMonthFirst: false,
  hasDotOrdinals: false,
  hasCompoundNumbers: true,
  localCurrency: 'EUR',
  lookalikes: 'één eerste tweede derde jan ten en of over cent dos een_derde',
  articles: 'een',
  tables: {
    cardinal:
      '0=nul een|één twee drie vier vijf zes zeven acht negen tien elf twaalf dertien veertien vijftien zestien zeventien achttien negentien twintig 30=dertig 40=veertig 50=vijftig 60=zestig 70=zeventig 80=tachtig 90=negentig 100=honderd 1000=duizend 0.5=eenhalf|een_half|een_halve 1.5=anderhalf|anderhalve',
    ordinal: '1=eerste tweede derde vierde vijfde zesde zevende achtste negende tiende',
    fraction: '1/2=helft 1/3=een_derde 2/3=twee_derde 1/4=een_kwart',
    magnitude:
      '2x=verdubbeld|verdubbelde|verdubbelden|verdubbelen|verdubbeling 3x=verdrievoudigd|verdrievoudigde|verdrievoudigen 0.5x=gehalveerd|halveerde|halveren|halvering 10s=tientallen 100s=honderden 1000s=duizenden',
    scale: '3=duizend|mille 6=miljoen 9=miljard 12=biljoen',
    currency: 'USD=dollar GBP=pond',
    unit: '%=procent pp=procentpunt|procentpunten|%_punt bps=basispunten x=keer|maal second=seconde|seconden minute=minuut|minuten hour=uur|uren|u day=dag|dagen workday=werkdagen week=week|weken month=maand|maanden|mnd. quarter=kwartaal|kwartalen year=jaar|jaren|jr.|jarig|jarige m=meter km=kilometer m2=vierkante_meter',
    month:
      '1=januari|jan. februari|feb. maart|mrt. april|apr. mei juni|jun. juli|jul. augustus|aug. september|sep.|sept. oktober|okt. november|nov. december|dec.',
    weekday: '1=maandag dinsdag woensdag donderdag vrijdag zaterdag zondag',
    weekdayPrefix: '1=ma di wo do vr za zo',
    period: 'Q=kwartaal|k H=halfjaar W=week|wk. FY=boekjaar',
    bound:
      "about=ongeveer|circa|ca.|rond|zo'n|bijna|ruim above=meer_dan|minstens|minimaal|ten_minste|boven below=minder_dan|hoogstens|maximaal|ten_hoogste|onder",
    rateStem: 'hour=uur day=dag week=week|wekelijks month=maand quarter=kwartaal year=jaar',
  },
  lists: {
    conjunction: 'en ën',
    decimalPoint: 'komma',
    minus: 'minus min negatief',
    ordinalSuffix: 'e ste de',
    unitModifier: 'extra volle opeenvolgende',
    pointWord: 'punt punten',
    rateMarker: 'per',
    rangeFrom: 'van',
    rangeTo: 'tot naar à t/m tot_en_met',
    rangeBetween: 'tussen tussen_de',
    ratioConnector: 'van van_de op_de',
    negation: 'niet nooit geen',
    monthLeader: 'in begin eind medio sinds',
    periodBlocker: 'deze dit volgende vorige afgelopen elke per',
    clockSuffix: 'uur u',
    accountingLeader: 'resultaat afwijking saldo kasstroom bedraagt is was',
    idiom:
      'in_acht_nemen in_acht_genomen in_acht_te bestuur_acht directie_acht raad_acht commissie_acht management_acht men_acht hij_acht zij_acht acht_het acht_de acht_dit acht_dat acht_deze acht_een acht_zich acht_ik acht_men cfo_acht ceo_acht voorzitter_acht directeur_acht team_acht bedrijf_acht accountant_acht ik_acht in_acht.. in_acht,',
    benchmark: 'plan gepland doel doelstelling begroting begroot budget prognose',
    reportingWord:
      'bedraagt bedragen bedroeg bedroegen komt kwam staat ligt totaal totale steeg daalde vindt plaats begint start',
    changeLeader: 'met',
    measureWord: 'kost kosten kostte',
    clauseBreak: 'maar terwijl tegenover tegen met',
  },
  sentences: {
    abbreviations: 'bijv bv o.a d.w.z i.v.m m.b.t t.o.v i.p.v incl excl evt nr dhr mevr mw',
  },
};
