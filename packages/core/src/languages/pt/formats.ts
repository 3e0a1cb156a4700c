import type { FormatText } from '../schema/formats';

export const formats: FormatText = {
  sections: {
    'board-update': [
      ['Resumo', 'O principal resultado e a principal preocupação, em duas frases.'],
      ['Decisões solicitadas', 'O que o conselho deve aprovar ou registrar, o valor e o prazo.'],
      [
        'Desempenho em relação ao plano',
        'Resultados e caixa ante o plano ou o período anterior, com a causa de cada desvio.',
      ],
      ['Riscos e respostas', 'Cada risco com dimensão, responsável e resposta.'],
      ['Perspectivas e próximos passos', 'O que se prevê, e quem entrega o quê e até quando.'],
    ],
    'executive-weekly': [
      ['Estado', 'Dentro do previsto ou não, e o que mudou nesta semana.'],
      ['Números principais', 'Cada indicador ao lado da meta e da semana anterior.'],
      ['Entregas', 'Apenas resultados concluídos.'],
      ['Bloqueios e decisões', 'O que está parado, quem pode resolver e até quando.'],
      ['Próxima semana', 'Compromissos, cada um com um responsável.'],
    ],
    'investor-memo': [
      ['Resumo', 'Como foi o período, bem ou mal.'],
      ['Indicadores e liquidez', 'Receita, crescimento, caixa, consumo mensal e meses restantes.'],
      ['Progresso', 'Clientes conquistados, produto lançado, contratações.'],
      ['Contratempos e riscos', 'O que não foi atingido, por quê, e o que muda.'],
      ['Prioridades', 'Metas com data para o próximo período, incluindo eventual captação.'],
      ['Pedidos', 'As apresentações, contratações ou autorizações necessárias.'],
    ],
    'war-room-brief': [
      ['Situação', 'O que aconteceu, quando, quem lidera e o estado em um horário indicado.'],
      ['Impacto', 'Pessoas, clientes, dinheiro e dados afetados.'],
      [
        'O que se sabe e o que falta saber',
        'Primeiro os fatos confirmados, depois o que é apenas suspeita.',
      ],
      ['Ações em curso', 'Cada ação com um responsável e um horário.'],
      ['Decisões necessárias', 'O que a direção deve autorizar e até quando.'],
      ['Próxima atualização', 'Quem foi informado, quem deve ser e quando sai o próximo informe.'],
    ],
    'one-to-one': [
      ['Resultado pretendido', 'Com quem é a reunião e o ponto a resolver.'],
      ['Desde a última conversa', 'Os compromissos de cada lado, cumpridos ou em aberto.'],
      ['Temas e perguntas', 'Até três, o mais difícil primeiro.'],
      ['Feedback', 'Um exemplo concreto e o seu efeito.'],
      ['Pedidos e próximos passos', 'O apoio necessário e os compromissos propostos, com datas.'],
    ],
    'decision-brief': [
      ['Decisão necessária', 'A questão, quem decide e até quando.'],
      [
        'Recomendação',
        'A escolha do autor, o custo e o motivo decisivo. Nunca escolher pelo autor.',
      ],
      ['Fatos e premissas', 'O que se sabe, separado do que se supõe.'],
      ['Opções', 'Cada alternativa pelos mesmos critérios.'],
      ['Riscos', 'O que pode dar errado, quem responde e se é reversível.'],
      ['Próximos passos', 'As primeiras ações em caso de aprovação, com responsáveis e datas.'],
    ],
  },
  uncoveredSection: 'Não abordado nas notas.',
  omittedSection: 'Omitido aqui.',
  rolePrefixes: {
    summary: 'resumo sumário situação conclusão',
    ask: 'decisão decisões pedido solicitaç aprovação',
    figures: 'número indicador orçamento receita custo desempenho',
    progress: 'progresso entrega conquista',
    risk: 'risco bloqueio contratempo desafio',
    nextSteps: 'próxim ação ações metas encaminhamento',
    recommendation: 'recomend proposta',
    options: 'opção opções',
    feedback: 'comentário',
    context: 'contexto fatos premissa',
  },
};
