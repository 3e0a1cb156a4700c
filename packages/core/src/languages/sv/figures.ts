import type { FigureLexicon } from '../schema/figures';

export const figures: FigureLexicon = {
  decimalMark: ',',
  allowsMonthFirst: false,
  hasDotOrdinals: false,
  hasCompoundNumbers: true,
  localCurrency: 'SEK',
  lookalikes: 'första andra tredje jan mar jul ni fire ten',
  articles: 'en ett',
  tables: {
    cardinal:
      '0=noll en|ett två tre fyra fem sex sju åtta nio tio elva tolv tretton fjorton femton sexton sjutton arton nitton tjugo 30=trettio 40=fyrtio 50=femtio 60=sextio 70=sjuttio 80=åttio 90=nittio 100=hundra 1000=tusen 1=et 0.5=en_halv|ett_halvt',
    ordinal:
      '1=första|förste andra tredje fjärde femte sjätte sjunde åttonde nionde tionde elfte tolfte trettonde fjortonde femtonde sextonde sjuttonde artonde nittonde tjugonde 30=trettionde',
    fraction: '1/2=hälften 1/3=en_tredjedel 2/3=två_tredjedelar 1/4=en_fjärdedel',
    magnitude:
      '2x=fördubblats|fördubblades|fördubblat|fördubblad|fördubbling|fördubbla|fördubblas|dubblat 3x=tredubblats|tredubblades|tredubblat|tredubbla 0.5x=halverats|halverades|halverat|halverad|halvering|halvera|halveras 10s=tiotals 100s=hundratals 1000s=tusentals',
    scale: '3=tusen 6=miljon|miljoner|milj. 9=miljard|miljarder|mdr|md',
    currency:
      'SEK=kr|krona|kronor|svenska_kronor SEK:3=tkr|kkr SEK:6=mkr|mnkr SEK:9=mdkr USD=dollar GBP=pund NOK=norska_kronor DKK=danska_kronor',
    unit: '%=procent|proc. pp=procentenhet|procentenheter bps=baspunkter|räntepunkter x=gånger|ggr second=sekund|sekunder minute=minut|minuter hour=timme|timmar|timmars|tim. day=dag|dagar|dagars|dygn|dgr workday=arbetsdagar|bankdagar week=vecka|veckor|veckors month=månad|månader|månaders|mån. quarter=kvartal year=år|års|årig|årigt t=ton m=meter km=kilometer m2=kvm|kvadratmeter',
    month:
      '1=januari|jan. februari|feb. mars|mar. april|apr. maj juni|jun. juli|jul. augusti|aug. september|sep.|sept. oktober|okt. november|nov. december|dec.',
    weekday:
      '1=måndag|måndagen|måndags|måndagar tisdag|tisdagen|tisdags|tisdagar onsdag|onsdagen|onsdags|onsdagar torsdag|torsdagen|torsdags|torsdagar fredag|fredagen|fredags|fredagar lördag|lördagen|lördags|lördagar söndag|söndagen|söndags|söndagar',
    weekdayPrefix: '1=mån tis ons tor|tors fre lör sön',
    period: 'Q=kvartal|kvartalet|kv.|k H=halvår|halvåret W=vecka|v. FY=räkenskapsår',
    bound:
      'about=ca.|cirka|ungefär|omkring|runt|nästan|drygt|knappt above=över|mer_än|minst below=mindre_än|högst|max.|maximalt|upp_till',
    rateStem: 'hour=tim day=dag|dygn week=veck month=månad quarter=kvartal year=år',
  },
  lists: {
    conjunction: 'och',
    decimalPoint: 'komma',
    minus: 'minus',
    ordinalSuffix: ':e :a',
    unitModifier: 'nya extra hela ytterligare',
    countSuffix: 'st pers',
    pointWord: 'enheter',
    rateMarker: 'per',
    rangeFrom: 'från',
    rangeTo: 'till',
    rangeBetween: 'mellan',
    ratioConnector: 'av',
    negation: 'inte ej aldrig',
    dateArticle: 'den',
    monthLeader: 'i sedan',
    periodBlocker: 'denna nästa förra varje per',
    clockPrefix: 'kl. klockan',
    accountingLeader: 'resultat resultatet rörelseresultat avvikelse kassaflöde var är på',
    idiom: 'till_sjunde netto_noll',
    benchmark: 'plan planen mål målet budget budgeten budgeterat prognos prognosen',
    reportingWord:
      'uppgår uppgick nådde landade ligger totalt totala ökade minskade steg föll planerad sker hålls startar börjar satt',
    changeLeader: 'med från',
    measureWord: 'kostar kostade kostnad värde',
    clauseBreak: 'men medan mot jämfört med',
  },
  sentences: {
    abbreviations: 't.ex bl.a dvs ev inkl exkl enl ang nr pga resp t.o.m fr.o.m s.k',
  },
};
