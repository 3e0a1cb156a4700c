import type { Language } from '@preread/core/records';

/** The same fictional meeting in every language: rough notes and a faithful memo. Model-written. */
export const PARALLEL_MEMOS: Record<Language, { notes: string; memo: string }> = {
  en: {
    notes: `margin 41% vs plan 44%, because freight got dearer\ncash €900k, unaudited\nthe contract with Halden is not signed\nrisk: supplier in Germany may be late, Ingrid owns it\nask the board to approve €250k for a new warehouse\nclose the shop? not decided`,
    memo: 'The margin was 41% against a plan of 44%, owing to higher freight costs. Unaudited cash is €900k. The Halden contract has not been signed. Ingrid is responsible for the risk that the German supplier delivers late. The Board is asked to approve €250k for a new warehouse. Whether to close the shop has not been decided.',
  },
  no: {
    notes: `margin 41% mot plan 44%, fordi frakten ble dyrere\nkontanter €900k, urevidert\navtalen med Halden er ikke signert\nrisiko: leverandøren i Tyskland kan bli forsinket, Ingrid har ansvaret\nber styret godkjenne €250k til nytt lager\nstenge butikken? ikke bestemt`,
    memo: 'Marginen ble 41% mot planlagt 44% på grunn av høyere fraktkostnader. Urevidert kontantbeholdning er €900k. Avtalen med Halden er ennå ikke signert. Ingrid følger opp risikoen for at den tyske leverandøren blir forsinket. Styret bes godkjenne €250k til et nytt lager. Det er ikke avgjort om butikken skal stenges.',
  },
  sv: {
    notes: `marginal 41% mot plan 44%, eftersom frakten blev dyrare\nkassa €900k, oreviderat\navtalet med Halden är inte signerat\nrisk: leverantören i Tyskland kan bli sen, Ingrid ansvarar\nber styrelsen godkänna €250k till nytt lager\nstänga butiken? inte bestämt`,
    memo: 'Marginalen blev 41% mot planerade 44% på grund av högre fraktkostnader. Den oreviderade kassan är €900k. Avtalet med Halden är ännu inte signerat. Ingrid ansvarar för risken att den tyska leverantören blir sen. Styrelsen ombeds godkänna €250k till ett nytt lager. Inget beslut har fattats om att stänga butiken.',
  },
  da: {
    notes: `margin 41% mod plan 44%, fordi fragten blev dyrere\nkontanter €900k, urevideret\naftalen med Halden er ikke underskrevet\nrisiko: leverandøren i Tyskland kan blive forsinket, Ingrid har ansvaret\nbeder bestyrelsen godkende €250k til nyt lager\nlukke butikken? ikke besluttet`,
    memo: 'Marginen blev 41% mod planlagt 44% på grund af højere fragtomkostninger. Den ureviderede kassebeholdning er €900k. Aftalen med Halden er endnu ikke underskrevet. Ingrid følger op på risikoen for, at den tyske leverandør bliver forsinket. Bestyrelsen bedes godkende €250k til et nyt lager. Det er ikke afgjort, om butikken skal lukkes.',
  },
  de: {
    notes: `Marge 41% gegen Plan 44%, weil die Fracht teurer wurde\nKasse €900k, ungeprüft\nder Vertrag mit Halden ist nicht unterschrieben\nRisiko: Lieferant in Deutschland könnte sich verspäten, Ingrid ist zuständig\nbitte €250k für ein neues Lager genehmigen\nLaden schließen? nicht entschieden`,
    memo: 'Die Marge lag wegen höherer Frachtkosten bei 41%, geplant waren 44%. Der ungeprüfte Kassenbestand beträgt €900k. Der Vertrag mit Halden ist noch nicht unterschrieben. Ingrid verantwortet das Risiko einer Verspätung des Lieferanten. Der Aufsichtsrat wird gebeten, €250k für ein neues Lager zu genehmigen. Ob der Laden schließt, ist offen.',
  },
  fr: {
    notes: `marge 41% contre 44% au plan, car le fret est plus cher\ntrésorerie €900k, non auditée\nle contrat avec Halden n'est pas signé\nrisque : le fournisseur en Allemagne peut être en retard, Ingrid s'en occupe\ndemande au conseil d'approuver €250k pour un nouvel entrepôt\nfermer la boutique ? pas décidé`,
    memo: "La marge atteint 41% pour un plan de 44%, en raison du coût du fret. La trésorerie, non auditée, s'élève à €900k. Le contrat avec Halden reste à signer. Ingrid est responsable du risque de retard du fournisseur allemand. Le Conseil est invité à approuver €250k pour un nouvel entrepôt. La fermeture de la boutique n'est pas encore décidée.",
  },
  es: {
    notes: `margen 41% frente al plan de 44%, porque el flete es más caro\ncaja €900k, sin auditar\nel contrato con Halden no está firmado\nriesgo: el proveedor en Alemania puede retrasarse, Ingrid se encarga\npedimos al consejo aprobar €250k para un nuevo almacén\n¿cerrar la tienda? sin decidir`,
    memo: 'El margen fue del 41% frente a un plan del 44%, por el mayor coste del flete. La caja, no auditada, asciende a €900k. El contrato con Halden sigue pendiente de firma. Ingrid es responsable del riesgo de retraso del proveedor alemán. Se solicita al Consejo que apruebe €250k para un nuevo almacén. No se ha decidido si se cerrará la tienda.',
  },
  it: {
    notes: `margine 41% contro il piano di 44%, perché il trasporto è più caro\ncassa €900k, non revisionata\nil contratto con Halden non è firmato\nrischio: il fornitore in Germania può tardare, se ne occupa Ingrid\nchiediamo al consiglio di approvare €250k per un nuovo magazzino\nchiudere il negozio? non deciso`,
    memo: 'Il margine è stato del 41% rispetto a un piano del 44%, per i maggiori costi di trasporto. La cassa, non ancora revisionata, è pari a €900k. Il contratto con Halden non è stato firmato. Ingrid è responsabile del rischio di ritardo del fornitore tedesco. Si chiede al Consiglio di approvare €250k per un nuovo magazzino. Non è stato deciso se chiudere il negozio.',
  },
  nl: {
    notes: `marge 41% tegen plan 44%, omdat de vracht duurder werd\nkas €900k, ongecontroleerd\nhet contract met Halden is niet getekend\nrisico: leverancier in Duitsland kan te laat zijn, Ingrid is verantwoordelijk\nverzoek om €250k voor een nieuw magazijn goed te keuren\nwinkel sluiten? niet besloten`,
    memo: 'De marge was 41% tegen een plan van 44%, door hogere vrachtkosten. De ongecontroleerde kaspositie bedraagt €900k. Het contract met Halden is nog niet getekend. Ingrid is verantwoordelijk voor het risico dat de Duitse leverancier te laat is. Het bestuur wordt gevraagd €250k voor een nieuw magazijn goed te keuren. Over het sluiten van de winkel is geen besluit genomen.',
  },
  pt: {
    notes: `margem 41% contra o plano de 44%, porque o frete ficou mais caro\ncaixa €900k, não auditado\no contrato com a Halden não está assinado\nrisco: o fornecedor na Alemanha pode atrasar, Ingrid é responsável\npedimos ao conselho para aprovar €250k para um novo armazém\nfechar a loja? não decidido`,
    memo: 'A margem foi de 41% face a um plano de 44%, devido ao custo do frete. O caixa, não auditado, é de €900k. O contrato com a Halden ainda não foi assinado. Ingrid é responsável pelo risco de atraso do fornecedor alemão. Solicita-se ao Conselho que aprove €250k para um novo armazém. Não foi decidido se a loja vai fechar.',
  },
};
