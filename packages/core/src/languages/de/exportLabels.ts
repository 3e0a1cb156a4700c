import type { ExportLabels } from '../schema/exportLabels';

export const exportLabels: ExportLabels = {
  memo: 'Memorandum',
  to: 'An',
  from: 'Von',
  date: 'Datum',
  confidential: 'Vertraulich',
  toCheck: 'Zu prüfen',
};
