import type { FigureLexicon } from '../schema/figures';

export const figures: FigureLexicon = {
  decimalMark: '.',
  allowsMonthFirst: true,
  hasDotOrdinals: false,
  hasCompoundNumbers: false,
  lookalikes:
    'double twice triple half one first second third may march jan mar sat sun to fire once due seize cent sex elf otto tres dos time real pond mill set out ago man fin gen an med over a al par pro tot a_third',
  articles: 'a an',
  tables: {
    cardinal:
      '0=zero one|a|an two three four five six seven eight nine ten eleven twelve|a_dozen thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty 30=thirty 40=forty 50=fifty 60=sixty 70=seventy 80=eighty 90=ninety 100=hundred 1000=thousand 0.5=and_a_half|half_a|half_an 6=half_a_dozen 24=two_dozen 250000=a_quarter_of_a_million',
    ordinal:
      '1=first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth 30=thirtieth',
    fraction: '1/2=half|one_half 1/3=a_third|one_third 2/3=two_thirds 1/5=a_fifth|one_fifth',
    magnitude:
      '2x=doubled|doubles|doubling|double|twice 3x=tripled|tripling|trebled|triple 0.5x=halved|halving|halve 10s=dozens 100s=hundreds 1000s=thousands_of',
    scale: '3=thousand|grand 6=million|millions|mil|mm 9=billion|billions|bil 12=trillion|tn|trn',
    currency:
      'USD=dollar|dollars|us_dollars|bucks GBP=pound|pounds|pounds_sterling|quid NOK=norwegian_kroner SEK=swedish_kronor DKK=danish_kroner CHF=swiss_francs CAD=canadian_dollars AUD=australian_dollars',
    unit: '%=percent|per_cent|pct pp=percentage_point|percentage_points|%_points bps=basis_point|basis_points x=times|fold second=seconds|sec.|secs minute=minute|minutes|mins hour=hour|hours|hr.|hrs. day=day|days workday=business_day|business_days|working_day|working_days|workdays week=week|weeks|wk.|wks. month=month|months|mo.|mos.|mth|mths quarter=quarter|quarters|qtr|qtrs year=year|years|yr.|yrs.|annum t=ton|tons|tonne|tonnes kg=kilograms|kilos m=metre|metres|meter|meters km=kilometres|kilometers m2=sqm|square_metres|square_meters l=litres|liters mi=mile|miles cent=cents MW=megawatts GB=gigabytes TB=terabytes ms=milliseconds',
    month:
      '1=january|jan. february|feb. march|mar. april|apr. may june|jun. july|jul. august|aug. september|sep.|sept. october|oct. november|nov. december|dec.',
    weekday:
      '1=monday|mondays|mon. tuesday|tuesdays|tue.|tues. wednesday|wednesdays|wed. thursday|thursdays|thu.|thur.|thurs. friday|fridays|fri. saturday|saturdays|sat sunday|sundays|sun',
    period:
      'Q=quarter|qtr H=half|half_of_the_year|half_year W=week|wk.|cw FY=fiscal|fiscal_year|financial_year',
    bound:
      'about=about|around|approximately|approx.|roughly|circa|c.|nearly|almost|some|estimated|estimated_at|close_to|exceed|exceeds|exceeded|exceeding|within above=over|above|more_than|greater_than|at_least|minimum|min.|minimum_of below=under|below|less_than|fewer_than|at_most|up_to|maximum|max.|maximum_of',
    rateStem:
      'hour=hour day=day|daily week=week month=month|mrr quarter=quarter year=year|annu|arr',
    meridiem: '0=am|a.m. 12=pm|p.m.',
  },
  lists: {
    conjunction: 'and',
    decimalPoint: 'point',
    minus: 'minus negative',
    ordinalSuffix: 'st nd rd th',
    linker: 'of',
    unitModifier: 'more additional further extra full consecutive straight calendar',
    countSuffix: 'ppl pcs pts pt',
    pointWord: 'point points pt pts',
    rateMarker: 'per',
    rangeFrom: 'from',
    rangeTo: 'to through',
    rangeBetween: 'between',
    ratioConnector: 'of out_of of_the',
    negation: 'not no never cannot',
    dateArticle: 'the',
    monthLeader: 'in until since end early late mid by for of from',
    wholeMonthLeader: 'in during',
    ordinalArticle: 'the',
    periodBlocker: 'this last next each every per a that',
    clockSuffix: "o'clock",
    accountingLeader: 'result income profit earnings net variance flow was were is of at to',
    idiom:
      'doubled_down doubles_down doubling_down double_down double_check net_zero zero_trust zero_tolerance six_sigma big_four no_one black_friday cyber_monday year_to_date year_on_year year_over_year year_end quarter_to_date quarter_on_quarter quarter_end month_to_date month_on_month month_over_month month_end week_on_week day_to_day need_to needs_to has_to want_to wants_to going_to due_to time_to go_to nice_to able_to how_to to_do to_be to_the',
    benchmark:
      'plan planned target targeted budget budgeted forecast goal expected guidance limit covenant threshold',
    reportingWord:
      'reached reaches stood stands came comes amounted amounts totalled totaled total totals rose fell grew increased decreased declined dropped remains remained scheduled set due takes place currently now actually starts started begins began happens held sits recorded reported receives gets hit hits runs equals finished landed climbed improved opens opened risen fallen grown reach stand come amount remain receive',
    changeLeader: 'by from up down',
    measureWord: 'cost costs spend spending expenses rate balance position value level date',
    clauseBreak: 'but while whereas vs. versus against compared which with',
  },
  sentences: {
    abbreviations: 'mr mrs ms dr prof st vs e.g i.e approx incl excl est cf fig u.s u.k',
  },
};
