import type { ExportLabels } from '../schema/exportLabels';

export const exportLabels: ExportLabels = {
  memo: 'Memorandum',
  to: 'To',
  from: 'From',
  date: 'Date',
  confidential: 'Confidential',
  toCheck: 'To check',
};
