import type { CueLexicon } from '../schema/cues';

export const cues: CueLexicon = {
  linkWords: `o a os as um uma de do da dos das em no na nos nas ao aos à e ou mas com por pelo pela
    para sem sobre que entre seu sua nosso nossa porque`,
  stopWords: `é são era foi foram ser sido será serão está estão estava estar tem têm temos tinha há
    deve devem pode podem poderia vai eu nós ele ela eles elas se me lhe este esta estes isto isso
    esse essa não sim mais muito também já ainda como quando onde quem todo todos antes depois após
    contra até desde face atingiu totaliza situa ficou atualmente verdade né então pois dia
    números`,
  spellings: 'ã õ ç ção ções ê á í ó é ú nh lh dade_ ado_ ados_ ou_',
  inflectionSuffixes: 's es a o as os e ar er ir ado ada ados adas ido ida am em ou ara cao coes',
  phrases: {
    ask: `solicit* pede peço pedimos pedido_de aprovar aprove autorizar para_aprovação precisamos
      preciso_de propõe* propomos proposta* recomend* deve_decidir ask`,
    need: 'precis* necessári* requer queremos buscamos',
    consent: 'aprovação autorização aval o_ok consentimento mandato uma_decisão',
    decision: `decid* decisão decisões aprovad* aprovou acordad* deliber* votad* rejeit* unanimidade
      eleit* aceito`,
    risk: `risco* ameaç* perigo* preocup* atras* bloque* perda* perde* prejuízo* défice déficit
      incumpr* descumpr* litígio* multa* falha* problema* escassez acidente* apertado
      vazamento*`,
    possibility: 'poderia poderiam pode caso',
    harm: 'cancel* sair greve* afetar processar_nos nos_custar',
    deadline: 'prazo* data_limite até o_mais_tardar vence* vencimento',
    before: 'antes_de',
    action: `deve devem deverá tem_de tem_que temos_de temos_que precisa vai vamos ação ações
      tarefa* próximos_passos enviará envia`,
    owner: 'responsáve* responsabilidade a_cargo encarregad* lidera cuida',
    ownerVerb: 'é_responsável',
    missingOwner: `alguém_deve* alguém_tem alguém_precisa sem_responsável não_há_responsável
      ninguém_é_responsável quem_cuida`,
    impersonalAction: 'é_preciso_*r é_necessário_*r',
    obligation: 'a_fazer',
    qualifier: 'estim* sujeito_a sujeita_a sujeito_ao condicionad* desde_que se_aprovado',
    caveat: `não_auditad* sem_auditoria provisóri* preliminar* sem_iva antes_de_impostos
      não_*_auditad*`,
    approximation: `aprox aproximad* cerca_de em_torno_de por_volta_de quase pelo_menos no_máximo
      mais_de menos_de`,
    negation: 'não nem nunca jamais nenhum* ninguém nada sem',
    impliedNegation: `falta* carec* ausên* rejeit* recus* pendente* continua* permanec* aguard*
      inalterad* impossível adia* suspen* cancel* descart* insatisf* insuficiente* unanim* zero
      apenas`,
    exception: 'até sem',
    uncertainty: `não_decidid* não_está_decidid* não_foi_decidid* por_decidir sem_decisão
      não_confirmad* incert* indefinid* desconhecid* em_aberto suspeit*`,
    unconfirmed: 'tbc tbd a_confirmar por_confirmar a_verificar',
    hedge: 'talvez possivelmente provavelmente acho_que parece_que poderia*',
    tentative: `pode* deveria* seria* se possív* estud* avali* propo* supo* acredit* acho parece*
      pendente* abert* questão falta*`,
    projection: 'prev* esper* plan* meta* objetivo* até',
    correction: `na_verdade afinal aliás correção corrigid* retific* quer_dizer desculpa ou_melhor
      adiad*_para alterad*_para revist*_para agora_é`,
    replacement: 'não em_vez_de ao_invés_de',
    alternative: 'ou',
    attribution: 'diz disse',
    comparison: 'orça* passado anterior',
    metric: `receita* faturamento faturação vendas resultado lucro* margem caixa tesouraria liquidez
      dívida* ebitda saldo`,
    attendance: 'presentes ausentes participantes relator ordem_do_dia lista_de_presença',
    chatter: 'olá oi obrigado obrigada né tchau kkk',
    person: 'eu ele ela eles elas',
    reference: 'isto isso este esse ele ela eles',
    interrogative: `quem que o_que quando onde por_que porque como quant* qual quais devemos podemos
      será vamos`,
    clauseStart: `mas e_depois e_também além_disso porque então porém enquanto contudo por_fim
      não_só não_apenas`,
  },
  names: {
    honorifics: 'sr sra senhor senhora dona dr dra',
    givenNames: `joão josé antónio paulo pedro tiago rui rafael lucas bruno ricardo fernando ana
      mariana beatriz inês joana fernanda juliana`,
    companySuffixes: 'lda ltda',
    capitalizedTerms: `conselho administração diretoria direção diretor diretora geral presidente
      comité empresa companhia sociedade grupo assembleia associação opção fase estado brasil
      portugal europa`,
    capitalizesNouns: false,
  },
  register: {
    chatOpeners: `claro com_certeza certamente olá aqui_está_o aqui_está_a aqui_está_um
      aqui_está_uma segue_abaixo espero_que_isto espero_que_isso espero_que_este espero_ter_ajudado
      não_hesite avise-me_se fico_à_disposição como_ia como_modelo_de_linguagem atenciosamente
      cumprimentos obrigado obrigada`,
    fillerOpeners: `é_importante_notar_que é_importante_destacar_que é_importante_ressaltar_que
      vale_ressaltar_que vale_destacar_que vale_a_pena_notar_que cabe_destacar_que
      importa_referir_que note-se_que em_conclusão, em_resumo, em_suma,`,
    fillerWords: 'basicamente obviamente sinceramente francamente evidentemente',
    hedgeOpeners: 'parece_que acho_que acredito_que acreditamos_que na_minha_opinião,',
    hedgeWords: 'possivelmente provavelmente aparentemente presumivelmente talvez',
  },
};
