import type { ExportLabels } from '../schema/exportLabels';

export const exportLabels: ExportLabels = {
  memo: 'Notat',
  to: 'Til',
  from: 'Fra',
  date: 'Dato',
  confidential: 'Konfidensielt',
  toCheck: 'Må kontrolleres',
};
