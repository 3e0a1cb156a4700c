import type { ExportLabels } from '../schema/exportLabels';

export const exportLabels: ExportLabels = {
  memo: 'Memorando',
  to: 'Para',
  from: 'De',
  date: 'Fecha',
  confidential: 'Confidencial',
  toCheck: 'Por verificar',
};
