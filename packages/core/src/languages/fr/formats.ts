import type { FormatText } from '../schema/formats';

export const formats: FormatText = {
  sections: {
    'board-update': [
      ['Synthèse', 'Le principal résultat et la principale préoccupation, en deux phrases.'],
      [
        'Décisions demandées',
        "Ce que le conseil doit approuver ou noter, le montant et l'échéance.",
      ],
      [
        'Résultats par rapport au plan',
        'Résultats et trésorerie face au plan ou à la période précédente, avec la cause de chaque écart.',
      ],
      ['Risques et réponses', 'Chaque risque avec son ampleur, son responsable et la réponse.'],
      ['Perspectives et prochaines étapes', 'Ce qui est prévu, et qui livre quoi pour quand.'],
    ],
    'executive-weekly': [
      ["État d'avancement", 'Dans les temps ou non, et ce qui a changé cette semaine.'],
      ['Chiffres clés', 'Chaque indicateur face à sa cible et à la semaine précédente.'],
      ['Réalisations', 'Uniquement les résultats achevés.'],
      ['Blocages et décisions', 'Ce qui bloque, qui peut le débloquer, et pour quand.'],
      ['Semaine prochaine', 'Les engagements, chacun avec un responsable.'],
    ],
    'investor-memo': [
      ['Synthèse', 'Le bilan de la période, bon ou mauvais.'],
      [
        'Indicateurs et trésorerie',
        "Chiffre d'affaires, croissance, trésorerie, consommation mensuelle et mois restants.",
      ],
      ['Avancées', 'Clients signés, produits livrés, recrutements.'],
      ['Revers et risques', 'Ce qui a été manqué, pourquoi, et ce qui change.'],
      ['Priorités', 'Objectifs datés de la prochaine période, y compris toute levée de fonds.'],
      ['Demandes', 'Les mises en relation, recrutements ou accords nécessaires.'],
    ],
    'war-room-brief': [
      ['Situation', "Ce qui s'est passé, quand, qui dirige, et l'état à une heure donnée."],
      ['Impact', 'Personnes, clients, montants et données touchés.'],
      [
        'Faits établis et inconnues',
        "D'abord les faits confirmés, puis ce qui est seulement soupçonné.",
      ],
      ['Actions en cours', 'Chaque action avec un responsable et une heure.'],
      ['Décisions nécessaires', 'Ce que la direction doit autoriser, et pour quand.'],
      [
        'Prochain point',
        "Qui a été informé, qui doit l'être, et quand aura lieu le prochain point.",
      ],
    ],
    'one-to-one': [
      ['Résultat recherché', "Avec qui a lieu l'entretien, et le point à régler."],
      ['Depuis le dernier entretien', 'Les engagements de chacun, tenus ou en cours.'],
      ['Sujets et questions', "Trois au plus, le plus difficile d'abord."],
      ['Retour', 'Un exemple précis et son effet.'],
      [
        'Demandes et prochaines étapes',
        'Le soutien nécessaire et les engagements proposés, avec des dates.',
      ],
    ],
    'decision-brief': [
      ['Décision requise', 'La question, qui décide, et pour quand.'],
      [
        'Recommandation',
        "Le choix de l'auteur, son coût et la raison décisive. Ne jamais choisir à sa place.",
      ],
      ['Faits et hypothèses', 'Ce qui est connu, séparé de ce qui est supposé.'],
      ['Options', 'Chaque option selon les mêmes critères.'],
      ['Risques', "Ce qui peut mal tourner, qui en répond, et si c'est réversible."],
      ['Prochaines étapes', "Les premières actions en cas d'accord, avec responsables et dates."],
    ],
  },
  uncoveredSection: 'Point non abordé dans les notes.',
  omittedSection: 'Omis ici.',
  rolePrefixes: {
    summary: 'synthèse résumé aperçu',
    ask: 'décision demande approbation',
    figures: 'chiffre indicateur coût trésorerie comptes',
    progress: 'avancée avancement réalisation jalon',
    risk: 'risque blocage difficulté',
    nextSteps: 'prochain perspective objectifs suivi',
    recommendation: 'recommand proposition préconis',
    options: 'option',
    feedback: 'retour',
    context: 'contexte faits hypothèse sujet',
  },
};
