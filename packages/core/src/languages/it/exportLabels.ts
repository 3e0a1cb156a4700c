import type { ExportLabels } from '../schema/exportLabels';

export const exportLabels: ExportLabels = {
  memo: 'Nota',
  to: 'A',
  from: 'Da',
  date: 'Data',
  confidential: 'Riservato',
  toCheck: 'Da verificare',
};
