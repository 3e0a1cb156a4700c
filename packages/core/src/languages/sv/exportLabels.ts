import type { ExportLabels } from '../schema/exportLabels';

export const exportLabels: ExportLabels = {
  memo: 'Promemoria',
  to: 'Till',
  from: 'Från',
  date: 'Datum',
  confidential: 'Konfidentiellt',
  toCheck: 'Att kontrollera',
};
