export type { Figure, FigureKind } from './figure';
export { buildFigureIndex, findFigures, type FigureIndex } from './figureIndex';
export { FIGURE_REASONS, guardFigures, type FigureResult } from './guardFigures';
