import type { FigureLexicon } from '../schema/figures';

export const figures: FigureLexicon = {
  decimalMark: ',',
  allowsMonthFirst: false,
  hasDotOrdinals: false,
  hasCompoundNumbers: true,
  localCurrency: 'EUR',
  lookalikes:
    'primo prima secondo seconda terzo terza quarto mai mar ago set gen mag cent marco mio mia mi ti ten un_terzo un_quarto',
  articles: 'un uno una',
  tables: {
    cardinal:
      '0=zero un|uno|una due tre|tré quattro cinque sei sette otto nove dieci undici dodici tredici quattordici quindici sedici diciassette diciotto diciannove venti ventuno|ventun 28=ventotto 30=trenta trentuno|trentun 38=trentotto 40=quaranta quarantuno|quarantun 48=quarantotto 50=cinquanta cinquantuno|cinquantun 58=cinquantotto 60=sessanta sessantuno|sessantun 68=sessantotto 70=settanta settantuno|settantun 78=settantotto 80=ottanta ottantuno|ottantun 88=ottantotto 90=novanta novantuno|novantun 98=novantotto 100=cento|cent 1000=mille|mila 0.5=mezzo|mezza',
    ordinal:
      '1=primo|prima secondo|seconda terzo|terza quarto|quarta quinto|quinta sesto|sesta settimo|settima ottavo|ottava nono|nona decimo|decima',
    fraction: '1/2=la_metà 1/3=un_terzo 2/3=due_terzi 1/4=un_quarto',
    magnitude:
      '2x=raddoppiato|raddoppiati|raddoppiata|raddoppiate|raddoppiare|raddoppio 3x=triplicato|triplicati|triplicata|triplicate|triplicare 0.5x=dimezzato|dimezzati|dimezzata|dimezzate|dimezzare 10s=decine 100s=centinaia 1000s=migliaia',
    scale: '3=mila 6=milione|milioni 9=miliardo|miliardi',
    currency: 'USD=dollaro|dollari GBP=sterline CHF=franchi',
    unit: '%=per_cento|percento pp=punto_percentuale|punti_percentuali bps=punti_base|pb x=volte second=secondi minute=minuto|minuti hour=ore day=giorno|giorni|gg workday=giorni_lavorativi week=settimana|settimane month=mese|mesi quarter=trimestre|trimestri year=anno|anni t=tonnellate m=metri km=chilometri m2=mq|metri_quadrati|metri_quadri',
    month:
      '1=gennaio|gen. febbraio|feb. marzo|mar. aprile|apr. maggio|mag. giugno|giu. luglio|lug. agosto|ago. settembre|set.|sett. ottobre|ott. novembre|nov. dicembre|dic.',
    weekday: '1=lunedì martedì mercoledì giovedì venerdì sabato domenica',
    weekdayPrefix: '1=lun. mar. mer gio. ven. sab. dom.',
    period: 'Q=trimestre|t H=semestre|s W=settimana',
    bound:
      'about=circa|ca.|quasi|intorno_a|circa_il above=oltre|oltre_il|più_di|più_del|almeno|almeno_il|superiore_a|superiore_al below=meno_di|meno_del|al_massimo|fino_a|inferiore_a|inferiore_al',
    rateStem: 'hour=ora day=giorn|quotidian week=settiman month=mensil quarter=trimestr year=annu',
  },
  lists: {
    conjunction: 'e',
    decimalPoint: 'virgola',
    minus: 'meno',
    ordinalSuffix: 'º ª °',
    linker: 'di del',
    unitModifier: 'ultimi prossimi ulteriori',
    pointWord: 'punti',
    rateMarker: 'al',
    rangeFrom: 'da dal',
    rangeTo: 'a al e_il',
    rangeBetween: 'tra fra tra_il',
    ratioConnector: 'su dei delle',
    negation: 'non',
    monthLeader: 'a in entro da',
    periodBlocker: 'questa questo prossima scorsa ogni a',
    clockPrefix: 'ore',
    accountingLeader: 'risultato scostamento saldo netto di è',
    idiom: 'da_zero tolleranza_zero venti_contrari tu_sei',
    benchmark: 'piano previsto obiettivo budget previsione',
    reportingWord:
      'ammonta ammontano raggiunto raggiunge pari attesta attestano totale totali saliti scesi fissato terrà inizia parte avviene',
    measureWord: 'costa costano vale',
    clauseBreak: 'ma contro mentre rispetto con',
  },
  sentences: {
    abbreviations: 'sig dott ing avv art es',
  },
};
