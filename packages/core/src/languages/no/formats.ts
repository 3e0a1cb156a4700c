import type { FormatText } from '../schema/formats';

export const formats: FormatText = {
  sections: {
    'board-update': [
      ['Sammendrag', 'Hovedresultatet og den største bekymringen, i to setninger.'],
      ['Saker til beslutning', 'Hva styret må godkjenne eller ta til orientering, beløp og frist.'],
      [
        'Resultater mot plan',
        'Resultater og likviditet mot plan eller forrige periode, med årsaken til hvert avvik.',
      ],
      ['Risiko og tiltak', 'Hver risiko med omfang, ansvarlig og tiltak.'],
      ['Utsikter og neste steg', 'Hva som ventes, og hvem som leverer hva innen når.'],
    ],
    'executive-weekly': [
      ['Status', 'I rute eller ikke, og hva som er endret denne uken.'],
      ['Nøkkeltall', 'Hvert måltall mot målet og forrige uke.'],
      ['Levert', 'Bare fullførte resultater.'],
      ['Hindringer og beslutninger', 'Hva som står fast, hvem som kan løse det, og innen når.'],
      ['Neste uke', 'Forpliktelser, hver med en ansvarlig.'],
    ],
    'investor-memo': [
      ['Sammendrag', 'Hvordan perioden gikk, på godt og vondt.'],
      [
        'Nøkkeltall og likviditet',
        'Omsetning, vekst, kontanter, månedlig forbruk og måneder igjen.',
      ],
      ['Fremdrift', 'Nye kunder, lanserte produkter og ansettelser.'],
      ['Tilbakeslag og risiko', 'Hva som ikke ble nådd, hvorfor, og hva som endres.'],
      [
        'Prioriteringer',
        'Tidfestede mål for neste periode, inkludert eventuell kapitalinnhenting.',
      ],
      ['Forespørsler', 'Introduksjoner, ansettelser eller samtykker som trengs.'],
    ],
    'war-room-brief': [
      ['Situasjon', 'Hva som skjedde, når, hvem som leder, og status på et oppgitt tidspunkt.'],
      ['Konsekvenser', 'Berørte personer, kunder, penger og data.'],
      ['Kjent og ukjent', 'Bekreftede fakta først, deretter det som bare er mistanke.'],
      ['Pågående tiltak', 'Hvert tiltak med ansvarlig og tidspunkt.'],
      ['Nødvendige beslutninger', 'Hva ledelsen må godkjenne, og innen når.'],
      [
        'Neste oppdatering',
        'Hvem som er varslet, hvem som må varsles, og når neste orientering kommer.',
      ],
    ],
    'one-to-one': [
      ['Ønsket utfall', 'Hvem møtet er med, og den ene saken som skal avklares.'],
      ['Siden sist', 'Begge parters forpliktelser, innfridde eller åpne.'],
      ['Temaer og spørsmål', 'Inntil tre, det vanskeligste først.'],
      ['Tilbakemelding', 'Et konkret eksempel og virkningen av det.'],
      ['Behov og neste steg', 'Nødvendig støtte og foreslåtte forpliktelser, med datoer.'],
    ],
    'decision-brief': [
      ['Beslutning som kreves', 'Spørsmålet, hvem som beslutter, og innen når.'],
      [
        'Anbefaling',
        'Forfatterens valg, kostnaden og den avgjørende grunnen. Velg aldri for forfatteren.',
      ],
      ['Fakta og forutsetninger', 'Det som er kjent, atskilt fra det som er antatt.'],
      ['Alternativer', 'Hvert alternativ etter de samme kriteriene.'],
      ['Risiko', 'Hva som kan gå galt, hvem som har ansvaret, og om det kan omgjøres.'],
      ['Neste steg', 'De første tiltakene ved godkjenning, med ansvarlige og datoer.'],
    ],
  },
  uncoveredSection: 'Ikke omtalt i notatene.',
  omittedSection: 'Utelatt her.',
  rolePrefixes: {
    summary: 'sammendrag oppsummering oversikt formål konklusjon',
    ask: 'beslutning vedtak forespør godkjenning søknad',
    figures: 'nøkkeltall økonomi budsjett kostnad regnskap omsetning likviditet',
    progress: 'fremdrift framdrift levert leveranse milepæl',
    risk: 'risiko hindring utfordring bekymring',
    nextSteps: 'neste tiltak utsikt oppfølging veien',
    recommendation: 'anbefal innstilling forslag',
    options: 'alternativ',
    feedback: 'tilbakemelding',
    context: 'bakgrunn fakta forutsetning tema diskusjon',
  },
};
