import type { CueLexicon } from '../schema/cues';

export const cues: CueLexicon = {
  linkWords: `le la les l un une des du de d au aux et ou mais à en dans sur pour par avec sans que
    qu qui notre nos leur leurs son sa ses entre chez car`,
  stopWords: `est sont était étaient été être a ont avait avons avoir sera seront fait faire doit
    doivent peut peuvent pourrait faut je j nous vous il elle ils elles on se s ce c cet cette ces
    cela ça ne n pas non oui plus très aussi encore déjà donc alors si y tout tous toutes où quand
    comment pourquoi quoi dont après avant contre élève établit atteint actuellement euh ben voilà
    bon soit ici lors chiffres`,
  spellings: 'é è ê ç à eau aux_ eur_ eurs_ ée ais oi ement_',
  inflectionSuffixes: 's e es er ee ees ent ons ez ement ements ion ions era',
  phrases: {
    ask: `demand* sollicit* approuver valider autoriser pour_approbation besoin feu_vert propos*
      recommand* doit_décider décision_attendue invité_à ask`,
    need: 'besoin faut nécessaire requis* souhait* voulons attendons',
    consent: `l_accord un_accord_du approbation aval validation autorisation mandat un_oui
      une_décision`,
    decision: `décid* décision* approuv* adopté* voté* validé* convenu rejeté* unanimité élu élue
      résolution*`,
    risk: `risqu* menac* danger* inquiét* crainte* retard* bloqu* perte* perdu* perdre déficit*
      dépassement* litige* pénalit* panne* problème* échec* pénurie* accident* résili*
      tendue fuite*`,
    possibility: 'pourrait pourraient en_cas',
    harm: 'résili* partir grève* peser arrêt* nous_coûter',
    deadline: 'échéance* délai* date_limite avant_le d_ici au_plus_tard jusqu_au expire*',
    before: 'avant pour_le',
    action: `doit doivent devra faut faudra va vont action actions à_faire todo prochaine_étape
      prochaines_étapes enverra envoie`,
    owner: 'responsable* en_charge chargé* se_charge pilote* porté_par s_occupe',
    ownerVerb: 'est_responsable se_charge',
    missingOwner: `quelqu_un_doit quelqu_un_devr* aucun_responsable pas_de_responsable
      sans_responsable qui_s_en_occupe qui_s_en_charge`,
    impersonalAction: 'il_faut_*er il_faudra_*er todo',
    obligation: 'à_faire',
    qualifier: 'estim* sous_réserve à_condition indicatif si_approuvé',
    caveat: `non_audit* pas_audit* provisoire* préliminaire* hors_taxe* ht avant_impôt* pas_*_audit*
      pas_*_*_audit*`,
    approximation: `environ près_de presque autour_de à_peu_près au_moins au_plus plus_de moins_de
      approximativement`,
    negation: 'pas ne non aucun aucune jamais sans ni rien n_a n_est n_y n_ont',
    impliedNegation: `manqu* absen* refus* rejet* rest* attente attend* toujours inchangé* impayé*
      impossible report* suspend* arrêt* annul* quitt* renonc* insatisf* insuffisan* unanim* zéro
      seul*`,
    exception: 'avant sans',
    uncertainty: `pas_décidé* pas_encore_décidé* non_décidé* pas_tranché* pas_confirmé*
      aucune_décision pas_sûr incertain* indécis* inconnu* en_suspens soupçon*`,
    unconfirmed: 'tbc tbd à_confirmer à_vérifier non_confirmé*',
    hedge: `peut_être probablement éventuellement je_pense je_crois sans_doute apparemment
      pourrai*`,
    tentative: `peut peuvent pourrai* devrai* serai* aurai* si possib* envisag* étudi* propos*
      hypoth* pens* sembl* espér* ouvert* question* reste restent`,
    projection: 'prév* attendu* objectif* vise*',
    correction: `en_fait en_réalité correction corrigé* rectifi* je_veux_dire pardon plutôt
      reporté_au reportée_au décalé_au révisé_à est_maintenant`,
    replacement: 'pas non au_lieu_de au_lieu_du',
    alternative: 'ou',
    attribution: 'dit annonce',
    comparison: 'budget* dernier dernière précédent*',
    metric: `chiffre_d_affaires revenu* recettes ventes résultat bénéfice* marge* trésorerie dette*
      effectif* ebitda solde`,
    attendance: `présents présent_es excusé* absents participants ordre_du_jour feuille_de_présence
      secrétaire_de_séance`,
    chatter: 'euh ben bah bonjour merci salut ouais haha',
    person: 'je j nous on vous elle ils elles',
    reference: 'cela ceci ce cette il elle ils elles',
    interrogative: `qui que quoi quand où pourquoi comment combien quel* est_ce faut_il doit_on
      peut_on devons_nous`,
    clauseStart: `mais et_puis ensuite et_on et_nous donc parce_que cependant par_ailleurs enfin
      non_seulement`,
  },
  names: {
    honorifics: 'monsieur madame mme mlle dr',
    givenNames: `jean michel philippe alain nicolas françois jacques julien laurent antoine luc
      marie nathalie isabelle sophie catherine camille julie céline`,
    companySuffixes: 'sarl sas',
    capitalizedTerms: `conseil administration direction directeur directrice général générale
      président présidente comité société groupe assemblée bureau trésorier option phase état france
      europe`,
    capitalizesNouns: false,
  },
  register: {
    chatOpeners: `bien_sûr certainement bonjour voici_le voici_la voici_un voici_une voici_votre
      j'espère_que_cela j'espère_que_ce n'hésitez_pas faites-moi_savoir en_tant_qu'ia
      je_reste_à_votre cordialement bien_cordialement merci`,
    fillerOpeners: `il_convient_de_noter_que il_est_important_de_noter_que il_est_à_noter_que
      il_faut_noter_que il_convient_de_souligner_que il_convient_de_noter_qu'
      il_est_important_de_noter_qu' il_est_à_noter_qu' notons_que en_conclusion, en_résumé,
      dans_l'ensemble, bien_sûr,`,
    fillerWords: 'bien_évidemment évidemment franchement honnêtement fondamentalement',
    hedgeOpeners: `je_pense_que je_pense_qu' nous_pensons_que nous_pensons_qu' je_crois_que
      à_mon_avis,`,
    hedgeWords: 'peut-être probablement apparemment sans_doute vraisemblablement possiblement',
  },
};
