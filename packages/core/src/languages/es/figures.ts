import type { FigureLexicon } from '../schema/figures';

export const figures: FigureLexicon = {
  decimalMark: ',',
  allowsMonthFirst: false,
  hasDotOrdinals: false,
  hasCompoundNumbers: false,
  localCurrency: 'EUR',
  lookalikes:
    'duplicado triplicado uno primer primero primera segundo segunda tercer tercero tercera cuarto mar ago ten ni ti en fin',
  articles: 'un una',
  tables: {
    cardinal:
      '0=cero un|uno|una dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciséis diecisiete dieciocho diecinueve veinte veintiuno|veintiún|veintiuna veintidós veintitrés veinticuatro veinticinco veintiséis veintisiete veintiocho veintinueve treinta 40=cuarenta 50=cincuenta 60=sesenta 70=setenta 80=ochenta 90=noventa 100=cien|ciento 200=doscientos|doscientas 300=trescientos|trescientas 400=cuatrocientos|cuatrocientas 500=quinientos|quinientas 600=seiscientos|seiscientas 700=setecientos|setecientas 800=ochocientos|ochocientas 900=novecientos|novecientas 1000=mil 0.5=medio|media',
    ordinal:
      '1=primer|primero|primera segundo|segunda tercer|tercero|tercera cuarto|cuarta quinto|quinta sexto|sexta séptimo|séptima octavo|octava noveno|novena décimo',
    fraction: '1/2=mitad 1/3=un_tercio 2/3=dos_tercios 1/4=una_cuarta_parte',
    magnitude:
      '2x=duplicó|duplicaron|duplicar|duplicado 3x=triplicó|triplicaron|triplicar|triplicado 10s=decenas_de 100s=cientos_de 1000s=miles_de',
    scale: '3=mil 6=millón|millones|mill. 12=billón|billones',
    currency: 'USD=dólar|dólares GBP=libras',
    unit: '%=por_ciento|por_cien pp=punto_porcentual|puntos_porcentuales bps=puntos_básicos|pb x=veces second=segundos minute=minuto|minutos hour=hora|horas day=día|días workday=días_hábiles|días_laborables week=semana|semanas month=mes|meses quarter=trimestre|trimestres year=año|años t=tonelada|toneladas m=metros km=kilómetros m2=metros_cuadrados',
    month:
      '1=enero|ene. febrero|feb. marzo|mar. abril|abr. mayo junio|jun. julio|jul. agosto|ago. septiembre|setiembre|sep.|sept. octubre|oct. noviembre|nov. diciembre|dic.',
    weekday: '1=lunes martes miércoles jueves viernes sábado|sábados domingo|domingos',
    weekdayPrefix: '1=lun. mar. mié. jue. vie sáb. dom.',
    period: 'Q=trimestre|t H=semestre|s W=semana',
    bound:
      'about=aproximadamente|aprox.|unos|unas|cerca_de|alrededor_de|casi|en_torno_a above=más_de|más_del|al_menos|por_lo_menos|como_mínimo|superior_a|superior_al below=menos_de|menos_del|como_máximo|inferior_a|inferior_al',
    rateStem: 'hour=hora day=diari week=semana month=mensual quarter=trimestr year=anual',
  },
  lists: {
    conjunction: 'y',
    decimalPoint: 'coma',
    minus: 'menos',
    ordinalSuffix: 'º ª ° .º .ª er .er',
    linker: 'de del',
    unitModifier: 'últimos últimas próximos próximas primeros',
    pointWord: 'puntos',
    rateMarker: 'por al',
    rangeFrom: 'de del desde',
    rangeTo: 'a al hasta y_el y_un',
    rangeBetween: 'entre entre_el entre_un',
    ratioConnector: 'de de_cada de_los de_las sobre',
    negation: 'no nunca',
    dateArticle: 'día',
    monthLeader: 'en desde hasta',
    periodBlocker: 'esta este próxima cada por',
    clockSuffix: 'horas',
    accountingLeader: 'resultado desviación saldo neto de es fue',
    idiom: 'tolerancia_cero desde_cero',
    benchmark: 'plan previsto objetivo meta presupuesto previsión',
    reportingWord:
      'alcanzó alcanza alcanzaron asciende ascienden ascendió ascendieron sitúa situó suma suman total totales subió bajó lugar comienza empieza celebra',
    measureWord: 'cuesta cuestan costó vale',
    clauseBreak: 'pero frente mientras con',
  },
  sentences: {
    abbreviations: 'sr sra srta dra ud p.ej ej núm art',
  },
};
