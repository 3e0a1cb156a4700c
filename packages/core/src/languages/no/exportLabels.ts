import type { ExportLabels } from '../schema/exportLabels';

export const exportLabels: ExportLabels = {};
