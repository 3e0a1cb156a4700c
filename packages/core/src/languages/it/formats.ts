import type { FormatText } from '../schema/formats';

export const formats: FormatText = {
  sections: {
    'board-update': [
      ['Sintesi', 'Il risultato principale e la principale preoccupazione, in due frasi.'],
      [
        'Decisioni richieste',
        'Che cosa il consiglio deve approvare o recepire, per quale importo ed entro quando.',
      ],
      [
        'Risultati rispetto al piano',
        'Risultati e cassa rispetto al piano o al periodo precedente, con la causa di ogni scostamento.',
      ],
      ['Rischi e risposte', 'Ogni rischio con entità, responsabile e risposta.'],
      [
        'Prospettive e prossimi passi',
        'Che cosa si prevede, e chi consegna che cosa entro quando.',
      ],
    ],
    'executive-weekly': [
      ['Stato', 'In linea o no, e che cosa è cambiato questa settimana.'],
      ['Dati chiave', "Ogni indicatore accanto all'obiettivo e alla settimana scorsa."],
      ['Completato', 'Solo risultati conclusi.'],
      ['Ostacoli e decisioni', 'Che cosa è fermo, chi può sbloccarlo ed entro quando.'],
      ['Prossima settimana', 'Gli impegni, ciascuno con un responsabile.'],
    ],
    'investor-memo': [
      ['Sintesi', "Com'è andato il periodo, bene o male."],
      ['Indicatori e liquidità', 'Ricavi, crescita, cassa, consumo mensile e mesi residui.'],
      ['Progressi', 'Clienti acquisiti, prodotti rilasciati, assunzioni.'],
      ["Battute d'arresto e rischi", 'Che cosa è stato mancato, perché, e che cosa cambia.'],
      ['Priorità', "Obiettivi datati per il prossimo periodo, compresa un'eventuale raccolta."],
      ['Richieste', 'Le presentazioni, le assunzioni o i consensi necessari.'],
    ],
    'war-room-brief': [
      ['Situazione', "Che cosa è successo, quando, chi guida, e lo stato a un'ora indicata."],
      ['Impatto', 'Persone, clienti, denaro e dati coinvolti.'],
      ['Fatti noti e incognite', 'Prima i fatti confermati, poi ciò che è solo sospettato.'],
      ['Azioni in corso', 'Ogni azione con un responsabile e un orario.'],
      ['Decisioni necessarie', 'Che cosa deve autorizzare la direzione ed entro quando.'],
      [
        'Prossimo aggiornamento',
        'Chi è stato informato, chi deve esserlo e quando arriva il prossimo aggiornamento.',
      ],
    ],
    'one-to-one': [
      ['Esito atteso', "Con chi è l'incontro e il punto da risolvere."],
      ["Dall'ultimo incontro", 'Gli impegni di ciascuno, mantenuti o aperti.'],
      ['Temi e domande', 'Al massimo tre, prima il più difficile.'],
      ['Riscontro', 'Un esempio concreto e il suo effetto.'],
      ['Richieste e prossimi passi', 'Il sostegno necessario e gli impegni proposti, con le date.'],
    ],
    'decision-brief': [
      ['Decisione richiesta', 'La questione, chi decide ed entro quando.'],
      [
        'Raccomandazione',
        "La scelta dell'autore, il costo e il motivo decisivo. Mai scegliere al posto dell'autore.",
      ],
      ['Fatti e ipotesi', 'Ciò che è noto, distinto da ciò che è ipotizzato.'],
      ['Opzioni', 'Ogni alternativa secondo gli stessi criteri.'],
      ['Rischi', 'Che cosa può andare storto, chi ne risponde e se è reversibile.'],
      ['Prossimi passi', 'Le prime azioni in caso di approvazione, con responsabili e date.'],
    ],
  },
  uncoveredSection: 'Non trattato negli appunti.',
  omittedSection: 'Qui omesso.',
  rolePrefixes: {
    summary: 'sintesi riepilogo sommario stato situazione',
    ask: 'richiest approvazione deliber',
    figures: 'cifre indicator bilancio ricavi risultat cassa',
    progress: 'avanzamento completat traguard',
    risk: 'rischi ostacol criticità',
    nextSteps: 'prossim azioni prospettiv obiettivi',
    recommendation: 'raccomand proposta',
    options: 'opzion',
    feedback: 'riscontro',
    context: 'contesto fatti ipotesi premessa',
  },
};
