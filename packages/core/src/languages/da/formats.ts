import type { FormatText } from '../schema/formats';

export const formats: FormatText = {
  sections: {
    'board-update': [
      ['Resumé', 'Hovedresultatet og den største bekymring, i to sætninger.'],
      [
        'Til beslutning',
        'Hvad bestyrelsen skal godkende eller tage til efterretning, beløb og frist.',
      ],
      [
        'Resultater i forhold til plan',
        'Resultater og likviditet mod plan eller sidste periode, med årsagen til hver afvigelse.',
      ],
      ['Risici og tiltag', 'Hver risiko med omfang, ansvarlig og tiltag.'],
      ['Forventninger og næste skridt', 'Hvad der forventes, og hvem der leverer hvad hvornår.'],
    ],
    'executive-weekly': [
      ['Status', 'På sporet eller ej, og hvad der er ændret i denne uge.'],
      ['Nøgletal', 'Hvert tal ved siden af målet og sidste uge.'],
      ['Leveret', 'Kun afsluttede resultater.'],
      ['Forhindringer og beslutninger', 'Hvad der sidder fast, hvem der kan løse det, og hvornår.'],
      ['Næste uge', 'Forpligtelser, hver med en ansvarlig.'],
    ],
    'investor-memo': [
      ['Resumé', 'Hvordan perioden gik, godt eller skidt.'],
      [
        'Nøgletal og likviditet',
        'Omsætning, vækst, likvider, månedligt forbrug og måneder tilbage.',
      ],
      ['Fremdrift', 'Nye kunder, lancerede produkter og ansættelser.'],
      ['Tilbageslag og risici', 'Hvad der ikke blev nået, hvorfor, og hvad der ændres.'],
      ['Prioriteter', 'Daterede mål for næste periode, herunder eventuel kapitalrejsning.'],
      ['Anmodninger', 'De introduktioner, ansættelser eller samtykker, der er brug for.'],
    ],
    'war-room-brief': [
      ['Situation', 'Hvad der skete, hvornår, hvem der leder, og status på et angivet tidspunkt.'],
      ['Konsekvenser', 'Berørte personer, kunder, penge og data.'],
      ['Kendt og ukendt', 'Bekræftede fakta først, derefter det, der kun er mistanke om.'],
      ['Igangværende tiltag', 'Hvert tiltag med ansvarlig og tidspunkt.'],
      ['Nødvendige beslutninger', 'Hvad ledelsen skal godkende, og hvornår.'],
      [
        'Næste opdatering',
        'Hvem der er informeret, hvem der skal informeres, og hvornår næste orientering kommer.',
      ],
    ],
    'one-to-one': [
      ['Ønsket udfald', 'Hvem mødet er med, og den ene sag, der skal afklares.'],
      ['Siden sidst', 'Begge parters forpligtelser, indfriede eller åbne.'],
      ['Emner og spørgsmål', 'Højst tre, det sværeste først.'],
      ['Feedback', 'Et konkret eksempel og dets virkning.'],
      ['Ønsker og næste skridt', 'Nødvendig støtte og foreslåede forpligtelser, med datoer.'],
    ],
    'decision-brief': [
      ['Påkrævet beslutning', 'Spørgsmålet, hvem der beslutter, og hvornår.'],
      [
        'Anbefaling',
        'Forfatterens valg, prisen og den afgørende grund. Vælg aldrig for forfatteren.',
      ],
      ['Fakta og antagelser', 'Det, der vides, adskilt fra det, der antages.'],
      ['Muligheder', 'Hvert alternativ efter de samme kriterier.'],
      ['Risici', 'Hvad der kan gå galt, hvem der har ansvaret, og om det kan gøres om.'],
      ['Næste skridt', 'De første handlinger ved godkendelse, med ansvarlige og datoer.'],
    ],
  },
  uncoveredSection: 'Ikke omtalt i noterne.',
  omittedSection: 'Udeladt her.',
  rolePrefixes: {
    summary: 'resumé overblik formål konklusion',
    ask: 'beslutning anmodning godkendelse',
    figures: 'nøgletal økonomi regnskab omkostning omsætning',
    progress: 'fremdrift leveret leverance beretning',
    risk: 'risici risiko forhindring udfordring',
    nextSteps: 'næste tiltag handling forventning opfølgning',
    recommendation: 'anbefal indstilling',
    options: 'mulighed',
    feedback: 'tilbagemelding',
    context: 'baggrund antagelse emne',
  },
};
