import type { FigureLexicon } from '../schema/figures';

export const figures: FigureLexicon = {
  decimalMark: ',',
  allowsMonthFirst: false,
  hasDotOrdinals: true,
  hasCompoundNumbers: true,
  localCurrency: 'DKK',
  lookalikes: 'første anden andet tredje jan mar jul nok ten mon',
  articles: 'en et',
  tables: {
    cardinal:
      '0=nul en|én|et|ét to tre fire fem seks syv otte ni ti elleve tolv tretten fjorten femten seksten sytten atten nitten tyve 30=tredive 40=fyrre 50=halvtreds 60=tres|treds 70=halvfjerds 80=firs 90=halvfems 100=hundrede|hundred 1000=tusind|tusinde 0.5=en_halv|et_halvt 1.5=halvanden|halvandet',
    ordinal:
      '1=første anden|andet tredje fjerde femte sjette syvende ottende niende tiende ellevte tolvte trettende fjortende femtende sekstende syttende attende nittende tyvende 30=tredivte',
    fraction: '1/2=halvdelen 1/3=en_tredjedel 2/3=to_tredjedele 1/4=en_fjerdedel',
    magnitude:
      '2x=fordoblet|fordobling|fordoble|fordobles 3x=tredoblet|tredobling|tredoble 0.5x=halveret|halvering|halvere|halveres 10s=snesevis 100s=hundredvis 1000s=tusindvis',
    scale: '3=tusind|tusinde 6=million|millioner|mill. 9=milliard|milliarder|mia.',
    currency:
      'DKK=kr.|krone|kroner|danske_kroner DKK:3=tkr.|t.kr. DKK:6=mkr. USD=dollar|dollars GBP=pund NOK=norske_kroner SEK=svenske_kroner',
    unit: '%=procent|pct. pp=procentpoint|%_point bps=basispoint x=gange second=sekund|sekunder minute=minut|minutter hour=time|timer|timers day=dag|dage|dages|døgn workday=arbejdsdage|hverdage week=uge|uger|ugers month=måned|måneder|måneders|md.|mdr. quarter=kvartal|kvartaler year=år|års|årig t=ton|tons m=meter km=kilometer m2=kvm|kvadratmeter',
    month:
      '1=januar|jan. februar|feb. marts|mar. april|apr. maj juni|jun. juli|jul. august|aug. september|sep.|sept. oktober|okt. november|nov. december|dec.',
    weekday:
      '1=mandag|mandage|mandags tirsdag|tirsdage|tirsdags onsdag|onsdage|onsdags torsdag|torsdage|torsdags fredag|fredage|fredags lørdag|lørdage|lørdags søndag|søndage|søndags',
    weekdayPrefix: '1=man tir.|tirs. ons tor|tors. fre. lør. søn.',
    period: 'Q=kvartal|kvt.|kv.|k H=halvår W=uge FY=regnskabsår',
    bound:
      'about=ca.|cirka|omkring|omtrent|næsten|knap|godt above=over|mere_end|mindst|minimum below=under|mindre_end|højst|maks.|maksimalt|op_til',
    rateStem: 'hour=time day=dag|døgn week=uge month=måned quarter=kvartal year=år',
  },
  lists: {
    conjunction: 'og',
    decimalPoint: 'komma',
    minus: 'minus',
    unitModifier: 'nye ekstra hele yderligere',
    countSuffix: 'stk pers',
    pointWord: 'point',
    rateMarker: 'per pr.',
    rangeFrom: 'fra',
    rangeTo: 'til',
    rangeBetween: 'mellem',
    ratioConnector: 'af ud_af',
    negation: 'ikke aldrig',
    dateArticle: 'den d.',
    monthLeader: 'i inden siden medio primo ultimo',
    periodBlocker: 'denne næste sidste hver per',
    clockPrefix: 'kl. klokken',
    accountingLeader: 'resultat resultatet driftsresultat afvigelse pengestrøm var er på',
    idiom: 'til_syvende netto_nul',
    benchmark: 'plan planen mål målet budget budgettet budgetteret prognose prognosen',
    reportingWord:
      'udgør udgjorde nåede endte ligger beløber samlet samlede steg faldt planlagt starter sker holdes sat',
    changeLeader: 'med fra',
    measureWord: 'koster kostede omkostning værdi',
    clauseBreak: 'men mens mod med',
  },
  sentences: {
    abbreviations: 'f.eks bl.a dvs evt inkl ekskl iht ift ifm jf nr pga mht vedr ang hhv hr',
  },
};
