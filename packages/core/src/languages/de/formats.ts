import type { FormatText } from '../schema/formats';

export const formats: FormatText = {
  sections: {
    'board-update': [
      ['Zusammenfassung', 'Das wichtigste Ergebnis und die größte Sorge, in zwei Sätzen.'],
      [
        'Beantragte Beschlüsse',
        'Was das Gremium genehmigen oder zur Kenntnis nehmen soll, in welcher Höhe und bis wann.',
      ],
      [
        'Ergebnis gegenüber Plan',
        'Ergebnisse und Liquidität gegenüber Plan oder Vorperiode, mit der Ursache jeder Abweichung.',
      ],
      ['Risiken und Maßnahmen', 'Jedes Risiko mit Umfang, Verantwortlichen und Maßnahme.'],
      ['Ausblick und nächste Schritte', 'Was erwartet wird und wer was bis wann liefert.'],
    ],
    'executive-weekly': [
      ['Status', 'Im Plan oder nicht, und was sich diese Woche geändert hat.'],
      ['Kennzahlen', 'Jede Kennzahl neben Ziel und Vorwoche.'],
      ['Erledigt', 'Nur abgeschlossene Ergebnisse.'],
      ['Hindernisse und Entscheidungen', 'Was stockt, wer es lösen kann und bis wann.'],
      ['Nächste Woche', 'Zusagen, jeweils mit Verantwortlichen.'],
    ],
    'investor-memo': [
      ['Zusammenfassung', 'Wie der Zeitraum verlief, gut oder schlecht.'],
      [
        'Kennzahlen und Liquiditätsreichweite',
        'Umsatz, Wachstum, Liquidität, monatlicher Mittelabfluss und verbleibende Monate.',
      ],
      ['Fortschritte', 'Gewonnene Kunden, ausgelieferte Produkte, Einstellungen.'],
      ['Rückschläge und Risiken', 'Was verfehlt wurde, warum, und was sich ändert.'],
      [
        'Prioritäten',
        'Terminierte Ziele für den nächsten Zeitraum, einschließlich einer Finanzierungsrunde.',
      ],
      ['Anliegen', 'Benötigte Kontakte, Einstellungen oder Zustimmungen.'],
    ],
    'war-room-brief': [
      ['Lage', 'Was wann geschah, wer leitet, und der Stand zu einer genannten Uhrzeit.'],
      ['Auswirkungen', 'Betroffene Personen, Kunden, Gelder und Daten.'],
      ['Bekanntes und Unbekanntes', 'Zuerst bestätigte Fakten, dann bloße Vermutungen.'],
      ['Laufende Maßnahmen', 'Jede Maßnahme mit Verantwortlichen und Zeitpunkt.'],
      ['Nötige Entscheidungen', 'Was die Leitung freigeben muss und bis wann.'],
      [
        'Nächster Lagebericht',
        'Wer informiert ist, wer informiert werden muss und wann der nächste Bericht folgt.',
      ],
    ],
    'one-to-one': [
      [
        'Angestrebtes Ergebnis',
        'Mit wem das Gespräch stattfindet und der eine Punkt, der zu klären ist.',
      ],
      ['Seit dem letzten Gespräch', 'Die Zusagen beider Seiten, erfüllt oder offen.'],
      ['Themen und Fragen', 'Höchstens drei, das schwierigste zuerst.'],
      ['Feedback', 'Ein konkretes Beispiel und seine Wirkung.'],
      [
        'Anliegen und nächste Schritte',
        'Benötigte Unterstützung und vorgeschlagene Zusagen, mit Terminen.',
      ],
    ],
    'decision-brief': [
      ['Erforderliche Entscheidung', 'Die Frage, wer entscheidet und bis wann.'],
      [
        'Empfehlung',
        'Die Wahl des Verfassers, ihre Kosten und der entscheidende Grund. Nie für den Verfasser wählen.',
      ],
      ['Fakten und Annahmen', 'Was bekannt ist, getrennt von dem, was angenommen wird.'],
      ['Optionen', 'Jede Alternative nach denselben Kriterien.'],
      ['Risiken', 'Was schiefgehen kann, wer es verantwortet und ob es umkehrbar ist.'],
      [
        'Nächste Schritte',
        'Die ersten Schritte nach der Freigabe, mit Verantwortlichen und Terminen.',
      ],
    ],
  },
  uncoveredSection: 'In den Notizen nicht behandelt.',
  omittedSection: 'Hier ausgelassen.',
  rolePrefixes: {
    summary: 'zusammenfassung überblick fazit zweck',
    ask: 'beschluss beschlüsse entscheidung antrag anträge anliegen freigabe',
    figures: 'kennzahl zahlen finanz kosten umsatz ergebnis ausgaben einnahmen statistik',
    progress: 'fortschritt erledigt erfolg meilenstein',
    risk: 'risik hindernis herausforderung',
    nextSteps: 'nächste maßnahme ausblick ziele aufgaben',
    recommendation: 'empfehlung vorschlag',
    options: 'optionen',
    feedback: 'rückmeldung',
    context: 'hintergrund fakten annahme thema themen sachverhalt',
  },
};
