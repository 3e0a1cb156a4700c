import type { FormatText } from '../schema/formats';

export const formats: FormatText = {
  sections: {
    'board-update': [
      ['Sammanfattning', 'Det viktigaste resultatet och det största orosmomentet, i två meningar.'],
      ['Begärda beslut', 'Vad styrelsen ska godkänna eller notera, belopp och sista datum.'],
      [
        'Utfall mot plan',
        'Resultat och kassa mot plan eller förra perioden, med orsaken till varje avvikelse.',
      ],
      ['Risker och åtgärder', 'Varje risk med storlek, ansvarig och åtgärd.'],
      ['Utsikter och nästa steg', 'Vad som väntas, och vem som levererar vad och när.'],
    ],
    'executive-weekly': [
      ['Status', 'Enligt plan eller inte, och vad som ändrats den här veckan.'],
      ['Nyckeltal', 'Varje mått mot målet och förra veckan.'],
      ['Levererat', 'Endast färdiga resultat.'],
      ['Hinder och beslut', 'Vad som har fastnat, vem som kan lösa det, och när.'],
      ['Nästa vecka', 'Åtaganden, vart och ett med en ansvarig.'],
    ],
    'investor-memo': [
      ['Sammanfattning', 'Hur perioden gick, bra eller dåligt.'],
      [
        'Nyckeltal och likviditet',
        'Intäkter, tillväxt, kassa, månadsförbrukning och månader kvar.',
      ],
      ['Framsteg', 'Nya kunder, lanserade produkter och anställningar.'],
      ['Motgångar och risker', 'Vad som missades, varför, och vad som ändras.'],
      ['Prioriteringar', 'Tidsatta mål för nästa period, inklusive eventuell kapitalanskaffning.'],
      ['Önskemål', 'De introduktioner, rekryteringar eller godkännanden som behövs.'],
    ],
    'war-room-brief': [
      ['Läge', 'Vad som hände, när, vem som leder, och läget vid en angiven tidpunkt.'],
      ['Påverkan', 'Berörda personer, kunder, pengar och data.'],
      ['Känt och okänt', 'Bekräftade fakta först, sedan det som bara misstänks.'],
      ['Pågående åtgärder', 'Varje åtgärd med ansvarig och tidpunkt.'],
      ['Beslut som behövs', 'Vad ledningen måste godkänna, och när.'],
      [
        'Nästa uppdatering',
        'Vilka som har informerats, vilka som måste informeras, och när nästa rapport kommer.',
      ],
    ],
    'one-to-one': [
      ['Önskat resultat', 'Vem mötet är med, och den enda fråga som ska avgöras.'],
      ['Sedan sist', 'Båda parters åtaganden, uppfyllda eller öppna.'],
      ['Ämnen och frågor', 'Högst tre, det svåraste först.'],
      ['Återkoppling', 'Ett konkret exempel och dess effekt.'],
      ['Önskemål och nästa steg', 'Stöd som behövs och föreslagna åtaganden, med datum.'],
    ],
    'decision-brief': [
      ['Beslut som krävs', 'Frågan, vem som beslutar, och när.'],
      [
        'Rekommendation',
        'Författarens val, kostnaden och det avgörande skälet. Välj aldrig åt författaren.',
      ],
      ['Fakta och antaganden', 'Det som är känt, åtskilt från det som antas.'],
      ['Alternativ', 'Varje alternativ enligt samma kriterier.'],
      ['Risker', 'Vad som kan gå fel, vem som ansvarar, och om det går att ångra.'],
      ['Nästa steg', 'De första åtgärderna vid godkännande, med ansvariga och datum.'],
    ],
  },
  uncoveredSection: 'Tas inte upp i anteckningarna.',
  omittedSection: 'Utelämnat här.',
  rolePrefixes: {
    summary: 'sammanfattning översikt syfte slutsats',
    ask: 'beslut önskemål godkännande begäran',
    figures: 'nyckeltal ekonomi kostnad intäkt utfall kassa',
    progress: 'framsteg leverer leverans milstolp',
    risk: 'risk hinder utmaning motgång',
    nextSteps: 'nästa åtgärd utsikt uppföljning',
    recommendation: 'rekommend förslag',
    options: 'alternativ',
    feedback: 'återkoppling',
    context: 'bakgrund fakta antagande ämne',
  },
};
