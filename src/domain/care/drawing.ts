import { SCHEMA_LIMITS } from '@/types/schemaLimits';

/** The coordinate space of Signature.drawing. */
export const DRAWING_SIZE = { width: 600, height: 240 };

const MIN_SEGMENT_COUNT = 3;

function clampCoordinate(value: number, maximum: number): number {
  return Math.round(Math.min(Math.max(value, 0), maximum));
}

/** Returns drawing with a point that starts (M) or continues (L) a stroke. A full drawing is returned unchanged. */
export function addPoint(drawing: string, command: 'M' | 'L', x: number, y: number): string {
  const extended = `${drawing}${command}${clampCoordinate(x, DRAWING_SIZE.width)} ${clampCoordinate(y, DRAWING_SIZE.height)}`;
  return extended.length <= SCHEMA_LIMITS.Signature.drawing.maxLength ? extended : drawing;
}

/** Returns false for a blank drawing or stray taps. */
export function hasStroke(drawing: string): boolean {
  return drawing.split('L').length > MIN_SEGMENT_COUNT;
}
