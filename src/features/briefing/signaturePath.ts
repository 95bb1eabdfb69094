import { MAX_SIGNATURE_PATH_LENGTH } from '../../domain/limits';
import { SIGNATURE_VIEW_BOX } from '../../domain/records/assessment';

interface Point {
  x: number;
  y: number;
}

const MAX_SEGMENT_LENGTH = 'M600 300L600 300'.length;

// In view box units. A closer point adds length to the path and no visible detail.
const MIN_POINT_DISTANCE = 4;

/** Converts a touch in dp to integer view box coordinates. Clamps them to the box. */
export function convertToViewBox(touch: Point, padWidth: number): Point {
  const { width, height } = SIGNATURE_VIEW_BOX;

  function scaleCoordinate(coordinate: number, max: number): number {
    return Math.min(Math.max(Math.round((coordinate * width) / padWidth), 0), max);
  }

  return { x: scaleCoordinate(touch.x, width), y: scaleCoordinate(touch.y, height) };
}

/** Returns whether another point could take `path` over `MAX_SIGNATURE_PATH_LENGTH`. */
export function isPathFull(path: string): boolean {
  return path.length + MAX_SEGMENT_LENGTH > MAX_SIGNATURE_PATH_LENGTH;
}

/** The stroke begins with a zero-length line, so that a tap draws a dot. */
export function startStroke(path: string, { x, y }: Point): string {
  return isPathFull(path) ? path : `${path}M${x} ${y}L${x} ${y}`;
}

export function extendStroke(path: string, { x, y }: Point): string {
  if (path === '') return startStroke(path, { x, y });
  const [lastX, lastY] = path.slice(path.lastIndexOf('L') + 1).split(' ');
  const distance = Math.hypot(x - Number(lastX), y - Number(lastY));
  return isPathFull(path) || distance < MIN_POINT_DISTANCE ? path : `${path}L${x} ${y}`;
}

/** Returns false for an empty path and for one that has only dots. */
export function hasDrawnLine(path: string): boolean {
  return /L[\d ]+L/.test(path);
}
