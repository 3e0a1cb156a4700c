import type { FigureLexicon } from '../schema/figures';

export const figures: FigureLexicon = {
  decimalMark: ',',
  allowsMonthFirst: false,
  hasDotOrdinals: false,
  hasCompoundNumbers: false,
  localCurrency: 'EUR',
  lookalikes:
    'double doubles triple triples premier première deuxième second seconde troisième jan des mon ton tres tva dos mes mal ni un_tiers',
  articles: 'un une',
  tables: {
    cardinal:
      '0=zéro un|une deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize dix_sept dix_huit dix_neuf vingt 30=trente 40=quarante 50=cinquante 60=soixante 70=septante 80=quatre_vingt|quatre_vingts|huitante 90=nonante 100=cent|cents 1000=mille 0.5=demi|demie|un_demi|une_demi',
    ordinal:
      '1=premier|première deuxième|second|seconde troisième quatrième cinquième sixième septième huitième neuvième dixième',
    fraction: '1/2=moitié 1/3=un_tiers 2/3=deux_tiers 1/4=un_quart',
    magnitude:
      '2x=doublé|doublés|doublée|doubler|doublement 3x=triplé|triplés|triplée|tripler 10s=des_dizaines 100s=des_centaines 1000s=des_milliers',
    scale: '3=mille 6=million|millions 9=milliard|milliards|md|mds',
    currency: 'USD=dollar|dollars GBP=livres_sterling CHF=francs|francs_suisses',
    unit: '%=pour_cent|pourcent pp=point_de_pourcentage|points_de_pourcentage bps=points_de_base|pb|pdb x=fois second=secondes minute=minute|minutes|mn hour=heure|heures day=jour|jours|j workday=jours_ouvrés|jours_ouvrables week=semaine|semaines|sem. month=mois quarter=trimestre|trimestres year=an|ans|année|années t=tonne|tonnes m=mètres km=kilomètres m2=mètres_carrés',
    month:
      '1=janvier|janv.|jan. février|févr.|fév. mars avril|avr. mai juin juillet|juil. août septembre|sept. octobre|oct. novembre|nov. décembre|déc.',
    weekday:
      '1=lundi|lundis mardi|mardis mercredi|mercredis jeudi|jeudis vendredi|vendredis samedi|samedis dimanche|dimanches',
    weekdayPrefix: '1=lun. mar. mer jeu ven. sam dim.',
    period: 'Q=trimestre|t H=semestre|s W=semaine|sem.|s',
    bound:
      "about=environ|env.|près_de|presque|autour_de|quelque above=plus_de|au_moins|au_dessus_de|supérieur_à|supérieure_à below=moins_de|au_plus|jusqu'à|en_dessous_de|inférieur_à|inférieure_à",
    rateStem:
      'hour=heure|horaire day=jour|quotidien week=semaine|hebdo month=mois|mensu quarter=trimestr year=annu|année',
  },
  lists: {
    conjunction: 'et',
    decimalPoint: 'virgule',
    minus: 'moins',
    ordinalSuffix: 'er re ère e ème nd nde',
    linker: "de d'",
    unitModifier: 'derniers dernières prochains prochaines premiers autres',
    countSuffix: 'etp pers',
    pointWord: 'point points',
    rateMarker: 'par',
    rangeFrom: 'de du',
    rangeTo: 'à au',
    rangeBetween: 'entre',
    ratioConnector: 'sur des',
    negation: 'pas jamais',
    dateArticle: 'le',
    monthLeader: 'en début fin mi depuis',
    periodBlocker: 'cette ce chaque par',
    clockSuffix: 'heure heures',
    accountingLeader: 'résultat écart solde net de est',
    idiom:
      'remis_à_neuf flambant_neuf matériel_neuf bâtiment_neuf véhicule_neuf logement_neuf équipement_neuf immeuble_neuf état_neuf regard_neuf est_neuf du_neuf tous_deux zéro_émission tolérance_zéro',
    benchmark: 'plan prévu objectif cible budget prévision',
    reportingWord:
      'atteint atteignent élève élèvent établit ressort représente total totale augmenté baissé lieu fixé commence débute tient prévu',
    measureWord: 'coûte coûtent vaut',
    clauseBreak: 'mais contre tandis avec',
  },
  sentences: {
    abbreviations: 'mme mlle mm cf ex p.ex art',
  },
};
