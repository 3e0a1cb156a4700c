import type { ExportLabels } from '../schema/exportLabels';

export const exportLabels: ExportLabels = {
  memo: 'Memo',
  to: 'Aan',
  from: 'Van',
  date: 'Datum',
  confidential: 'Vertrouwelijk',
  toCheck: 'Te controleren',
};
