import type { FigureLexicon } from '../schema/figures';

export const figures: FigureLexicon = {
  decimalMark: ',',
  allowsMonthFirst: false,
  hasDotOrdinals: false,
  hasCompoundNumbers: false,
  lookalikes:
    'primeiro primeira segundo segunda terceiro terceira quarto quarta quinta sexta jan mar ago set out marco dos ten ti time um_quarto',
  articles: 'um uma',
  tables: {
    cardinal:
      '0=zero um|uma dois|duas três quatro cinco seis sete oito nove dez onze doze treze catorze|quatorze quinze dezesseis|dezasseis dezessete|dezassete dezoito dezenove|dezanove vinte 30=trinta 40=quarenta 50=cinquenta 60=sessenta 70=setenta 80=oitenta 90=noventa 100=cem|cento 200=duzentos|duzentas 300=trezentos|trezentas 400=quatrocentos|quatrocentas 500=quinhentos|quinhentas 600=seiscentos|seiscentas 700=setecentos|setecentas 800=oitocentos|oitocentas 900=novecentos|novecentas 1000=mil 0.5=meio|meia',
    ordinal:
      '1=primeiro|primeira segundo|segunda terceiro|terceira quarto|quarta quinto|quinta sexto|sexta sétimo|sétima oitavo|oitava nono|nona décimo|décima',
    fraction: '1/2=metade 1/3=um_terço 2/3=dois_terços 1/4=um_quarto',
    magnitude:
      '2x=dobrou|dobraram|dobrar|duplicou|duplicaram|duplicar 3x=triplicou|triplicaram|triplicar 10s=dezenas 100s=centenas 1000s=milhares',
    scale: '3=mil 6=milhão|milhões|mi 9=bilhão|bilhões|bi',
    currency: 'BRL=reais USD=dólar|dólares GBP=libras',
    unit: '%=por_cento pp=ponto_percentual|pontos_percentuais bps=pontos_base|pb x=vezes second=segundos minute=minuto|minutos hour=hora|horas day=dia|dias workday=dias_úteis week=semana|semanas month=mês|meses quarter=trimestre|trimestres year=ano|anos t=tonelada|toneladas m=metros km=quilómetros|quilômetros m2=metros_quadrados',
    month:
      '1=janeiro|jan. fevereiro|fev. março|mar. abril|abr. maio|mai. junho|jun. julho|jul. agosto|ago. setembro|set. outubro|out. novembro|nov. dezembro|dez.',
    weekday:
      '1=segunda_feira|segunda terça_feira|terça quarta_feira|quarta quinta_feira|quinta sexta_feira|sexta sábado|sábados domingo|domingos',
    weekdayPrefix: '1=seg. ter qua qui sex sáb. dom.',
    period: 'Q=trimestre|tri|t H=semestre|s W=semana',
    bound:
      'about=aproximadamente|aprox.|cerca_de|quase|em_torno_de|uns|umas above=mais_de|pelo_menos|ao_menos|no_mínimo|acima_de|superior_a below=menos_de|no_máximo|abaixo_de|inferior_a',
    rateStem: 'hour=hor day=diári week=semana month=mensa quarter=trimestr year=anua',
  },
  lists: {
    conjunction: 'e',
    decimalPoint: 'vírgula',
    minus: 'menos',
    ordinalSuffix: 'º ª ° .º .ª',
    linker: 'de',
    unitModifier: 'últimos últimas próximos próximas primeiros',
    pointWord: 'pontos',
    rateMarker: 'por ao',
    rangeFrom: 'de desde',
    rangeTo: 'a para até',
    rangeBetween: 'entre',
    ratioConnector: 'de em_cada dos das',
    negation: 'não nunca',
    dateArticle: 'dia',
    monthLeader: 'em desde até',
    periodBlocker: 'esta nesta este neste próxima cada por',
    clockSuffix: 'horas',
    accountingLeader: 'resultado desvio saldo líquido de é foi',
    idiom: 'do_zero tolerância_zero',
    benchmark: 'plano previsto objetivo meta orçamento previsão',
    reportingWord:
      'atingiu atinge atingiram alcançou totaliza totalizou soma somam somou ficou total totais subiu caiu ocorre marcado começa acontece',
    measureWord: 'custa custam custou vale',
    clauseBreak: 'mas contra enquanto face com',
  },
  sentences: {
    abbreviations: 'sr sra dra eng exmo ex p.ex art av',
  },
};
