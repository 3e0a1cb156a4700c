import type { ExportLabels } from '../schema/exportLabels';

export const exportLabels: ExportLabels = {
  memo: 'Note',
  to: 'À',
  from: 'De',
  date: 'Date',
  confidential: 'Confidentiel',
  toCheck: 'À vérifier',
};
