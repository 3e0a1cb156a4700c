import type { FormatText } from '../schema/formats';

export const formats: FormatText = {
  sections: {
    'board-update': [
      ['Samenvatting', 'Het belangrijkste resultaat en de grootste zorg, in twee zinnen.'],
      [
        'Gevraagde besluiten',
        'Wat het bestuur moet goedkeuren of ter kennis nemen, voor welk bedrag en wanneer.',
      ],
      [
        'Resultaten ten opzichte van plan',
        'Resultaten en kas naast plan of vorige periode, met de oorzaak van elk verschil.',
      ],
      ["Risico's en maatregelen", 'Elk risico met omvang, eigenaar en maatregel.'],
      ['Vooruitzichten en vervolgstappen', 'Wat wordt verwacht, en wie wat wanneer levert.'],
    ],
    'executive-weekly': [
      ['Status', 'Op schema of niet, en wat deze week is veranderd.'],
      ['Kerncijfers', 'Elk cijfer naast het doel en vorige week.'],
      ['Opgeleverd', 'Alleen afgeronde resultaten.'],
      ['Knelpunten en besluiten', 'Wat vastzit, wie het kan oplossen en wanneer.'],
      ['Volgende week', 'Toezeggingen, elk met een eigenaar.'],
    ],
    'investor-memo': [
      ['Samenvatting', 'Hoe de periode verliep, goed of slecht.'],
      [
        'Kerncijfers en liquiditeit',
        'Omzet, groei, kas, maandelijks verbruik en resterende maanden.',
      ],
      ['Voortgang', 'Nieuwe klanten, geleverde producten, aangenomen mensen.'],
      ["Tegenvallers en risico's", 'Wat niet is gehaald, waarom, en wat er verandert.'],
      [
        'Prioriteiten',
        'Doelen met datum voor de volgende periode, inclusief een eventuele financieringsronde.',
      ],
      ['Verzoeken', 'De benodigde introducties, aanstellingen of toestemmingen.'],
    ],
    'war-room-brief': [
      ['Situatie', 'Wat er gebeurde, wanneer, wie leidt, en de stand op een genoemd tijdstip.'],
      ['Gevolgen', 'Getroffen mensen, klanten, geld en gegevens.'],
      ['Bekend en onbekend', 'Eerst bevestigde feiten, dan wat alleen wordt vermoed.'],
      ['Lopende acties', 'Elke actie met een eigenaar en een tijdstip.'],
      ['Benodigde besluiten', 'Wat de leiding moet goedkeuren, en wanneer.'],
      [
        'Volgende update',
        'Wie is ingelicht, wie nog moet worden ingelicht, en wanneer de volgende update komt.',
      ],
    ],
    'one-to-one': [
      ['Gewenste uitkomst', 'Met wie het gesprek is, en het ene punt dat beslist moet worden.'],
      ['Sinds de vorige keer', 'De toezeggingen van beide kanten, nagekomen of open.'],
      ['Onderwerpen en vragen', 'Hoogstens drie, het moeilijkste eerst.'],
      ['Feedback', 'Een concreet voorbeeld en het effect ervan.'],
      ['Verzoeken en vervolgstappen', 'Benodigde steun en voorgestelde toezeggingen, met data.'],
    ],
    'decision-brief': [
      ['Vereist besluit', 'De vraag, wie beslist, en wanneer.'],
      [
        'Aanbeveling',
        'De keuze van de auteur, de kosten en de doorslaggevende reden. Kies nooit voor de auteur.',
      ],
      ['Feiten en aannames', 'Wat bekend is, gescheiden van wat wordt aangenomen.'],
      ['Opties', 'Elk alternatief volgens dezelfde criteria.'],
      ["Risico's", 'Wat mis kan gaan, wie verantwoordelijk is, en of het omkeerbaar is.'],
      ['Vervolgstappen', 'De eerste acties na goedkeuring, met eigenaren en data.'],
    ],
  },
  uncoveredSection: 'Niet behandeld in de notities.',
  omittedSection: 'Hier weggelaten.',
  rolePrefixes: {
    summary: 'samenvatting overzicht situatie conclusie',
    ask: 'besluit verzoek goedkeuring beslis',
    figures: 'kerncijfer cijfer begroting omzet jaarrekening',
    progress: 'voortgang opgeleverd mijlpa',
    risk: 'risico knelpunt tegenvaller',
    nextSteps: 'volgende vervolg actie vooruit doelen',
    recommendation: 'aanbevel voorstel advies',
    options: 'optie',
    feedback: 'terugkoppeling',
    context: 'achtergrond feiten aanname onderwerp',
  },
};
