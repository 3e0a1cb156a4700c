import type { CueLexicon } from '../schema/cues';

export const cues: CueLexicon = {
  linkWords: `el la los las un una unos unas de del al a y e o pero en con por para sin sobre que
    entre su sus nuestro nuestra desde hasta porque`,
  stopWords: `es son era fue fueron ser sido será está están estaba estar ha han hemos había hay
    tiene tienen tenemos debe deben puede pueden podría yo nosotros él ella ellos se nos le les lo
    me este esta estos estas esto eso ese no sí más muy también ya aún todavía si como cuando donde
    qué quién todo todos antes después frente asciende ascendió alcanzó sitúa situó actualmente
    realidad eh pues bueno vale día cifras`,
  spellings: 'ñ ción ciones ¿ á í ó é ú dad_ miento ue ado_ ados_',
  inflectionSuffixes: 's es a o as os e ar er ir ado ada ados adas ido ida an en ara cion ciones',
  phrases: {
    ask: `solicit* pide pido pedimos petición aprobar apruebe autorizar autorice para_aprobación
      necesit* visto_bueno propon* propuesta* recomiend* recomend* debe_decidir ask`,
    need: 'necesit* hace_falta requiere* queremos buscamos',
    consent: `aprobación autorización visto_bueno el_ok consentimiento mandato respaldo
      una_decisión`,
    decision: `decid* decisión decisiones aprobad* aprueba aprobó acord* acuerda votad* rechaz*
      unanimidad elegid*`,
    risk: `riesgo* amenaz* peligro* preocup* retras* bloque* pérdida* perdi* perder déficit
      sobrecoste* incumpl* litigio* multa* sanción caída fallo* problema* escasez
      accidente* filtración`,
    possibility: 'podría podrían en_caso',
    harm: 'cancel* irse huelga* afectar* demandar* costarnos',
    deadline: 'plazo* fecha_límite antes_del a_más_tardar vence* vencimiento hasta_el para_el',
    before: 'antes_de para',
    action: `debe deben deberá hay_que tiene_que tenemos_que va_a vamos_a acción acciones tarea*
      próximos_pasos enviará envía llamará`,
    owner: 'responsable* a_cargo encarg* lidera dirige asignad*',
    ownerVerb: 'es_responsable se_encarga',
    missingOwner: `alguien_debe* alguien_tiene_que sin_responsable no_hay_responsable
      nadie_se_encarga quién_se_encarga`,
    impersonalAction: 'hay_que habrá_que',
    obligation: 'por_hacer',
    qualifier: 'estim* sujeto_a sujeta_a sujeto_al condicionad* siempre_que si_se_aprueba',
    caveat: `sin_auditar no_auditad* provisional* preliminar* sin_iva antes_de_impuestos
      no_*_auditad* no_*_*_auditad*`,
    approximation: `aprox aproximad* unos unas cerca_de alrededor_de en_torno_a casi al_menos
      como_máximo más_de menos_de`,
    negation: 'no ni nunca jamás ningún ninguna ninguno nadie nada sin tampoco',
    impliedNegation: `falta* carec* ausen* rechaz* nieg* pendiente* sigue* espera* impagad*
      imposible aplaz* suspend* cancel* descart* evit* insatisf* insuficiente* unanim* cero solo`,
    exception: 'hasta sin',
    uncertainty: `no_decidido sin_decidir no_está_decidid* no_se_ha_decidido no_confirmad*
      no_está_claro inciert* desconoc* sospech*`,
    unconfirmed: `tbc tbd por_confirmar a_confirmar sin_confirmar pendiente_de_confirma*
      por_verificar`,
    hedge: 'quizá quizás tal_vez a_lo_mejor posiblemente probablemente creo_que parece_que podría*',
    tentative: `puede* podría* debería* sería* si posib* estudi* evalu* propon* propuesta* supon*
      cree* creo parece* pendiente* abiert* cuestión queda*`,
    projection: 'prev* esper* plan* objetivo* hasta',
    correction: `en_realidad realmente corrección corregid* corrijo rectific* quiero_decir perdón
      mejor_dicho aplazad*_al cambiad*_a revisad*_a ahora_es`,
    replacement: 'no en_vez_de en_lugar_de',
    alternative: 'o',
    attribution: 'dice dijo',
    comparison: 'presupuest* pasado anterior',
    metric: `ingresos facturación ventas resultado beneficio* margen caja tesorería liquidez deuda*
      plantilla ebitda saldo`,
    attendance: 'asistentes ausentes participantes orden_del_día',
    chatter: 'eh hola gracias o_sea jaja adiós',
    person: 'yo nosotros nosotras ella ellos ellas',
    reference: 'esto eso este ello ella ellos',
    interrogative: `quién qué cuándo dónde por_qué cómo cuánt* cuál* debemos deberíamos podemos
      hay`,
    clauseStart: `pero y_luego y_también luego además porque entonces aunque sin_embargo por_último
      no_solo`,
  },
  names: {
    honorifics: 'sr sra srta señor señora doña dr dra',
    givenNames: `juan josé carlos luis javier miguel antonio manuel francisco pedro pablo diego
      alejandro carmen ana isabel lucía marta elena cristina`,
    companySuffixes: 'sl slu',
    capitalizedTerms: `consejo administración junta directiva dirección director directora general
      presidente presidenta comité empresa compañía sociedad grupo asamblea asociación opción fase
      estado españa europa`,
    capitalizesNouns: false,
  },
  register: {
    chatOpeners: `claro por_supuesto hola aquí_tienes aquí_tiene aquí_está_el aquí_está_la
      a_continuación_se_presenta espero_que_esto espero_que_este espero_que_te espero_que_le
      no_dude_en no_dudes_en avísame_si házmelo_saber como_ia como_modelo_de_lenguaje atentamente
      saludos saludos_cordiales un_saludo gracias`,
    fillerOpeners: `cabe_destacar_que cabe_señalar_que cabe_mencionar_que es_importante_señalar_que
      es_importante_destacar_que es_importante_tener_en_cuenta_que vale_la_pena_mencionar_que
      en_conclusión, en_resumen, en_definitiva, por_supuesto,`,
    fillerWords: 'básicamente obviamente sinceramente francamente evidentemente',
    hedgeOpeners: 'parece_que creo_que creemos_que en_mi_opinión, al_parecer, quizás quizá tal_vez',
    hedgeWords: 'quizás quizá tal_vez posiblemente probablemente aparentemente',
  },
};
