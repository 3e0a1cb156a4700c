import type { FormatText } from '../schema/formats';

export const formats: FormatText = {
  sections: {
    'board-update': [
      ['Resumen', 'El resultado principal y la principal preocupación, en dos frases.'],
      [
        'Decisiones solicitadas',
        'Qué debe aprobar o conocer el consejo, por cuánto y para cuándo.',
      ],
      [
        'Resultados frente al plan',
        'Resultados y caja frente al plan o al periodo anterior, con la causa de cada desviación.',
      ],
      ['Riesgos y respuestas', 'Cada riesgo con su magnitud, responsable y respuesta.'],
      ['Perspectivas y próximos pasos', 'Qué se prevé, y quién entrega qué y cuándo.'],
    ],
    'executive-weekly': [
      ['Estado', 'Según lo previsto o no, y qué ha cambiado esta semana.'],
      ['Cifras clave', 'Cada indicador junto a su objetivo y la semana anterior.'],
      ['Entregado', 'Solo resultados terminados.'],
      ['Bloqueos y decisiones', 'Qué está parado, quién puede desbloquearlo y para cuándo.'],
      ['Próxima semana', 'Compromisos, cada uno con un responsable.'],
    ],
    'investor-memo': [
      ['Resumen', 'Cómo fue el periodo, bien o mal.'],
      ['Métricas y liquidez', 'Ingresos, crecimiento, caja, consumo mensual y meses restantes.'],
      ['Avances', 'Clientes firmados, producto lanzado, contrataciones.'],
      ['Contratiempos y riesgos', 'Qué no se logró, por qué y qué cambia.'],
      ['Prioridades', 'Objetivos con fecha para el próximo periodo, incluida cualquier ronda.'],
      ['Peticiones', 'Las presentaciones, contrataciones o autorizaciones necesarias.'],
    ],
    'war-room-brief': [
      ['Situación', 'Qué ocurrió, cuándo, quién dirige y el estado a una hora concreta.'],
      ['Impacto', 'Personas, clientes, dinero y datos afectados.'],
      [
        'Lo que se sabe y lo que no',
        'Primero los hechos confirmados, después lo que solo se sospecha.',
      ],
      ['Acciones en curso', 'Cada acción con un responsable y una hora.'],
      ['Decisiones necesarias', 'Qué debe autorizar la dirección y para cuándo.'],
      [
        'Próxima actualización',
        'A quién se ha informado, a quién falta informar y cuándo llega el próximo informe.',
      ],
    ],
    'one-to-one': [
      ['Resultado buscado', 'Con quién es la reunión y el asunto que hay que resolver.'],
      ['Desde la última vez', 'Los compromisos de cada parte, cumplidos o pendientes.'],
      ['Temas y preguntas', 'Hasta tres, el más difícil primero.'],
      ['Comentarios', 'Un ejemplo concreto y su efecto.'],
      [
        'Peticiones y próximos pasos',
        'El apoyo necesario y los compromisos propuestos, con fechas.',
      ],
    ],
    'decision-brief': [
      ['Decisión requerida', 'La cuestión, quién decide y para cuándo.'],
      [
        'Recomendación',
        'La elección del autor, su coste y el motivo decisivo. Nunca elegir por el autor.',
      ],
      ['Hechos y supuestos', 'Lo que se sabe, separado de lo que se supone.'],
      ['Opciones', 'Cada alternativa con los mismos criterios.'],
      ['Riesgos', 'Qué puede salir mal, quién responde y si es reversible.'],
      ['Próximos pasos', 'Las primeras acciones si se aprueba, con responsables y fechas.'],
    ],
  },
  uncoveredSection: 'No se trata en las notas.',
  omittedSection: 'Omitido aquí.',
  rolePrefixes: {
    summary: 'resumen estado situación',
    ask: 'decisión petición solicitud aprobación acuerdo',
    figures: 'cifra métrica presupuesto ingreso cuentas tesorería',
    progress: 'avance progreso logro entrega hito',
    risk: 'riesgo bloqueo contratiempo',
    nextSteps: 'próxim acción acciones prioridad objetivos tarea',
    recommendation: 'recomend propuesta',
    options: 'opción',
    feedback: 'comentario',
    context: 'contexto antecedente hecho supuesto',
  },
};
