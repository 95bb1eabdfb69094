export interface MarkColors {
  tree: string;
  throwline: string;
}

const CROWN_PATH =
  'M84 112c-22 2-34-22-20-37-8-19 10-38 29-33 6-22 38-28 53-10 20-8 41 8 37 29 17 9 14 37-6 41-5 12-22 15-32 10z';
const TRUNK_PATH = 'M97 176c12-12 16-34 15-66h20c-1 32 2 54 12 66z';
const BRANCH_PATH = 'M122 102V50M122 102 94 76M122 88l32-24';
// A dotted flight path: at icon size, a bag that hangs from a branch resembles a noose.
const LINE_PATH = 'M217 46c24 42 6 112-58 127';
const THROW_BAG_PATH = 'M0 0c-8 9-12 16-12 22a12 12 0 0 0 24 0c0-6-4-13-12-22z';
const THROW_BAG_TRANSFORM = 'translate(210 37) rotate(136)';

// The circle that encloses the mark, in path units.
const MARK_DIAMETER = 204;
const MARK_CENTER = { x: 140, y: 92 };

/**
 * Returns a square SVG of a tree and a throwline arcing over it. `scale` is the mark's diameter
 * as a fraction of the side. The branches are cut out, so that the mark also reads in one colour.
 */
export function drawMark(colors: MarkColors, scale: number): string {
  const size = MARK_DIAMETER / scale;
  const viewBox = [MARK_CENTER.x - size / 2, MARK_CENTER.y - size / 2, size, size].join(' ');

  return `
    <svg viewBox="${viewBox}" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <mask id="tree">
        <path d="${CROWN_PATH}" fill="white"/>
        <path d="${TRUNK_PATH}" fill="white"/>
        <path d="${BRANCH_PATH}" stroke="black" stroke-width="8"/>
      </mask>
      <rect width="240" height="190" fill="${colors.tree}" mask="url(#tree)"/>
      <path d="${LINE_PATH}" stroke="${colors.throwline}" stroke-width="9" stroke-dasharray="0 16"/>
      <path d="${THROW_BAG_PATH}" transform="${THROW_BAG_TRANSFORM}" fill="${colors.throwline}"/>
    </svg>`;
}
