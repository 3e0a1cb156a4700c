import type { ExportLabels } from '../schema/exportLabels';

export const exportLabels: ExportLabels = {
  memo: 'Memorando',
  to: 'Para',
  from: 'De',
  date: 'Data',
  confidential: 'Confidencial',
  toCheck: 'A verificar',
};
