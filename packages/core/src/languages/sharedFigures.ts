import type { FigureLists, FigureTables } from './schema/figures';

/** Symbols, codes and abbreviations that all languages write alike. A language's own entry wins. */
export const SHARED_FIGURES: { tables: Partial<FigureTables>; lists: Partial<FigureLists> } = {
  tables: {
    scale: '3=k 6=m|mn|mio.|mln. 9=b|bn|mrd.|mld.',
    currency:
      'USD=$|usd|us$ EUR=€|eur|euro|euros GBP=£|gbp BRL=r$|brl CAD=c$|ca$|cad AUD=au$|aud NOK=nok SEK=sek DKK=dkk CHF=chf JPY=¥|jpy CNY=cny|rmb INR=₹|inr PLN=pln MXN=mxn SGD=sgd HKD=hkd NZD=nzd KR=kr|kroner|kronor USD:3=kusd USD:6=musd EUR:3=keur|teur|t€ EUR:6=meur NOK:3=knok|tnok NOK:6=mnok SEK:3=ksek|tsek SEK:6=msek DKK:3=kdkk|tdkk DKK:6=mdkk',
    unit: '%=% ‰=‰ pp=pp|ppt|p.p. bps=bp|bps x=x|× ms=ms second=s minute=min. hour=h day=d week=w year=y kg=kg t=t km=km cm=cm m2=m2|m² m3=m3|m³ l=l kW=kw MW=mw GW=gw kWh=kwh MWh=mwh GWh=gwh TWh=twh kB=kb MB=mb GB=gb TB=tb °C=°c °F=°f',
    period: 'Q=q H=h W=w FY=fy',
    bound: 'about=~|≈|±|+/- above=>|>=|≥ below=<|<=|≤',
  },
  lists: {
    minus: '− -/-',
    countSuffix: 'fte ftes pax',
    rateMarker: '/',
    clockSuffix: 'h',
    accountingLeader: 'ebit ebitda fcf p&l cashflow : = |',
    idiom: 'b2b b2c b2g d2c p2p co2 co₂ 2fa e2e 1:1',
  },
};

/** Symbols for a change from one value to another. */
export const ARROWS = '-> --> => →';

export const TIME_ZONES = 'z utc gmt cet cest bst pst pdt edt cst cdt mez mesz brt';
