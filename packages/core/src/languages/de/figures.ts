import type { FigureLexicon } from '../schema/figures';

export const figures: FigureLexicon = {
  decimalMark: ',',
  allowsMonthFirst: false,
  hasDotOrdinals: true,
  hasCompoundNumbers: true,
  localCurrency: 'EUR',
  lookalikes:
    'doppelt eins erste ersten erster erstes zweite zweiten zweiter zweites dritte dritten dritter drittes achte achten jan am an ans des sei otto ten of',
  articles: 'ein eine einen einem einer eines',
  tables: {
    cardinal:
      '0=null eins|ein|eine|einen|einem|einer|eines zwei|zwo drei vier fünf|fuenf sechs sieben acht neun zehn elf zwölf|zwoelf dreizehn vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn zwanzig 30=dreißig 40=vierzig 50=fünfzig 60=sechzig 70=siebzig 80=achtzig 90=neunzig 100=hundert 1000=tausend 0.5=einhalb|eine_halbe|einer_halben|ein_halbes|einem_halben 1.5=anderthalb',
    ordinal:
      '1=erste|ersten|erster|erstes zweite|zweiten|zweiter|zweites dritte|dritten|dritter|drittes vierte|vierten|vierter|viertes fünfte|fünften sechste|sechsten siebte|siebten achte|achten neunte|neunten zehnte|zehnten elfte|elften zwölfte|zwölften dreizehnten vierzehnten fünfzehnten sechzehnten siebzehnten achtzehnten neunzehnten zwanzigsten 30=dreißigsten',
    fraction:
      '1/2=hälfte 1/3=ein_drittel|einem_drittel 2/3=zwei_drittel|zwei_dritteln 1/4=ein_viertel|einem_viertel',
    magnitude:
      '2x=verdoppelt|verdoppelte|verdoppelten|verdoppeln|verdopplung|verdoppelung|doppelt 3x=verdreifacht|verdreifachte|verdreifachen 0.5x=halbiert|halbierte|halbieren|halbierung 10s=dutzende 100s=hunderte 1000s=tausende',
    scale: '3=tausend|tsd. 6=million|millionen|mill. 9=milliarde|milliarden 12=billion|billionen',
    currency: 'USD=dollar|us_dollar GBP=pfund CHF=franken|schweizer_franken',
    unit: '%=prozent|proz. pp=prozentpunkt|prozentpunkte|prozentpunkten|%_punkte bps=basispunkte|basispunkten x=fach|fache|fachen second=sekunde|sekunden minute=minute|minuten hour=stunde|stunden|std. day=tag|tage|tagen workday=werktage|werktagen|arbeitstage|arbeitstagen week=woche|wochen month=monat|monate|monaten|mon. quarter=quartal|quartale|quartalen year=jahr|jahre|jahren|jahres|jährige|jährigen t=tonne|tonnen m=meter|metern km=kilometer m2=qm|quadratmeter',
    month:
      '1=januar|jänner|jan. februar|feb. märz|maerz|mär.|mrz. april|apr. mai juni|jun. juli|jul. august|aug. september|sep.|sept. oktober|okt. november|nov. dezember|dez.',
    weekday:
      '1=montag|montags dienstag|dienstags mittwoch|mittwochs donnerstag|donnerstags freitag|freitags samstag|samstags|sonnabend sonntag|sonntags',
    weekdayPrefix: '1=mo. di mi do fr. sa so',
    period:
      'Q=quartal|quartals H=halbjahr|halbjahres|hj. W=kw|kalenderwoche|woche FY=gj|geschäftsjahr',
    bound:
      'about=ca.|circa|etwa|rund|rd.|ungefähr|knapp|fast above=über|mehr_als|mindestens|mind. below=unter|weniger_als|höchstens|maximal|max.|bis_zu',
    rateStem:
      'hour=stund|stünd day=tag|täglich week=woche|wöchent month=monat|mtl quarter=quartal year=jahr|jähr',
  },
  lists: {
    conjunction: 'und',
    decimalPoint: 'komma',
    minus: 'minus ./..',
    unitModifier: 'weitere weiteren volle vollen zusätzliche',
    countSuffix: 'stk ma',
    pointWord: 'punkte punkten',
    rateMarker: 'pro je',
    rangeFrom: 'von vom',
    rangeTo: 'bis auf bis_zum',
    rangeBetween: 'zwischen',
    ratioConnector: 'von',
    negation: 'nicht nie kein keine',
    dateArticle: 'den dem der',
    monthLeader: 'im ab bis seit anfang mitte ende',
    periodBlocker: 'diese dieser nächste nächsten letzte letzten jede pro je',
    clockSuffix: 'uhr',
    accountingLeader: 'ergebnis jahresergebnis abweichung saldo beträgt betrug',
    idiom: 'außer_acht in_acht acht_geben acht_zu_geben vier_augen netto_null',
    benchmark: 'plan geplant ziel budget prognose soll vorgabe',
    reportingWord:
      'beträgt betragen betrug betrugen liegt liegen lag lagen erreicht erreichte beläuft belaufen belief stieg stiegen sank sanken insgesamt erfolgt findet statt beginnt startet fällig',
    changeLeader: 'um',
    measureWord: 'kostet kostete kosten wert',
    clauseBreak: 'aber während gegenüber mit',
  },
  sentences: {
    abbreviations: 'z.b d.h u.a bzw ggf evtl inkl exkl zzgl bzgl vgl nr hr fr lt gem abs sog',
    ordinalLeaders: 'der die das dem den des am im zum zur vom beim als',
    nounLeaders: 'Mio Mrd Tsd',
    openers:
      'der die das den dem ein eine wir er sie es dies diese dieser damit davon dazu daher im in am für bei',
  },
};
