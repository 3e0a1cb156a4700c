import type { FigureLexicon } from '../schema/figures';

export const figures: FigureLexicon = {
  decimalMark: ',',
  allowsMonthFirst: false,
  hasDotOrdinals: true,
  hasCompoundNumbers: true,
  localCurrency: 'NOK',
  lookalikes: 'doble første andre annet annen tredje jan mar jul nok ten fine mon',
  articles: 'en ei et',
  tables: {
    cardinal:
      '0=null en|én|ei|et|ett to tre fire fem seks sju|syv åtte ni ti elleve tolv tretten fjorten femten seksten sytten atten nitten tjue|tyve 30=tretti|tredve 40=førti 50=femti 60=seksti 70=sytti 80=åtti 90=nitti 100=hundre 1000=tusen 0.5=en_halv|et_halvt 1.5=halvannen|halvannet',
    ordinal:
      '1=første andre|annet|annen tredje fjerde femte sjette sjuende|syvende åttende niende tiende ellevte tolvte trettende fjortende femtende sekstende syttende attende nittende tjuende 30=trettiende',
    fraction:
      '1/2=halvparten 1/3=en_tredjedel|en_tredel 2/3=to_tredjedeler|to_tredeler 1/4=en_fjerdedel',
    magnitude:
      '2x=doblet|fordoblet|dobling|doble|dobles|dobler 3x=tredoblet|tredobling|tredoble 0.5x=halvert|halverte|halvering|halvere|halveres 10s=titalls 100s=hundrevis 1000s=tusenvis',
    scale: '3=tusen 6=million|millioner|mill. 9=milliard|milliarder',
    currency:
      'NOK=kr.|krone|kroner|norske_kroner NOK:3=tkr|kkr NOK:6=mkr USD=dollar GBP=pund SEK=svenske_kroner DKK=danske_kroner',
    unit: '%=prosent|pst. pp=prosentpoeng|%_poeng bps=basispunkter x=ganger second=sekund|sekunder minute=minutt|minutter hour=time|timer|timers|t day=dag|dager|dagers|døgn workday=virkedager|arbeidsdager week=uke|uker|ukers month=måned|måneder|måneders|mnd. quarter=kvartal|kvartaler year=år|års|årig t=tonn m=meter km=kilometer m2=kvm|kvadratmeter',
    month:
      '1=januar|jan. februar|feb. mars|mar. april|apr. mai juni|jun. juli|jul. august|aug. september|sep.|sept. oktober|okt. november|nov. desember|des.',
    weekday:
      '1=mandag|mandager tirsdag|tirsdager onsdag|onsdager torsdag|torsdager fredag|fredager lørdag|lørdager søndag|søndager',
    weekdayPrefix: '1=man tir.|tirs. ons tor|tors. fre. lør. søn.',
    period: 'Q=kvartal|kv.|k H=halvår W=uke FY=regnskapsår',
    bound:
      'about=ca.|cirka|omtrent|rundt|om_lag|omkring|nesten|anslagsvis above=over|mer_enn|minst|minimum below=under|mindre_enn|høyst|maks.|maksimalt|inntil|opptil',
    rateStem: 'hour=time day=dag|døgn week=uke month=måned quarter=kvartal year=år',
  },
  lists: {
    conjunction: 'og',
    decimalPoint: 'komma',
    minus: 'minus',
    unitModifier: 'nye ekstra hele sammenhengende',
    countSuffix: 'stk pers',
    pointWord: 'poeng',
    rateMarker: 'per pr.',
    rangeFrom: 'fra',
    rangeTo: 'til',
    rangeBetween: 'mellom',
    ratioConnector: 'av',
    negation: 'ikke aldri',
    dateArticle: 'den',
    monthLeader: 'i innen siden medio',
    periodBlocker: 'denne neste forrige sist hver per',
    clockPrefix: 'kl. klokken klokka',
    accountingLeader: 'resultat resultatet driftsresultat årsresultat avvik kontantstrøm var er på',
    idiom: 'til_syvende netto_null tre_i_kraft tre_inn tre_tilbake',
    benchmark: 'plan planen mål målet budsjett budsjettet budsjettert prognose prognosen',
    reportingWord:
      'utgjør utgjorde nådde endte ligger beløper totalt samlet samlede økte falt steg planlagt starter skjer holdes satt',
    changeLeader: 'med fra',
    measureWord: 'koster kostet kostnad verdi',
    clauseBreak: 'men mens mot med',
  },
  sentences: {
    abbreviations:
      'f.eks bl.a dvs evt ev inkl ekskl iht ift ifm jf nr pga mht vedr ang hhv t.o.m f.o.m',
  },
};
