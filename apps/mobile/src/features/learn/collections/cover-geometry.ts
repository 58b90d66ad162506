import type { coverColors } from '@firsthand/design-tokens';

export const COVER_WIDTH = 160;
export const COVER_HEIGHT = 90;

interface CoverGeometry {
  color: keyof typeof coverColors;
  strokePath: string;
  fillPath: string;
}

function repeatPath(count: number, buildPath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => buildPath(index)).join('');
}

function buildCircle(x: number, y: number, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 0`;
  return `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`;
}

function buildRay(angleDegrees: number): string {
  const angle = (angleDegrees * Math.PI) / 180;
  return `M80 90l${Math.round(130 * Math.cos(angle))} ${Math.round(-130 * Math.sin(angle))}`;
}

function buildArch(radius: number): string {
  return `M${80 - radius} 90V65a${radius} ${radius} 0 0 1 ${2 * radius} 0V90`;
}

function buildDiamond(radius: number): string {
  return `M${80 - radius} 45L80 ${45 - radius}L${80 + radius} 45L80 ${45 + radius}Z`;
}

function buildBar(x: number, width: number, height: number): string {
  return `M${x} 90v${-height}h${width}V90`;
}

function buildLens(curveHeight: number): string {
  return `M8 45Q80 ${45 - curveHeight} 152 45Q80 ${45 + curveHeight} 8 45Z`;
}

function buildTriangle(height: number): string {
  return `M${80 - height} 90L80 ${90 - height}L${80 + height} 90`;
}

function buildHeart(size: number): string {
  const arc = `a${size * Math.SQRT1_2} ${size * Math.SQRT1_2} 0 0 1 ${size}`;
  return `M80 ${46 + size}l${-size} ${-size}${arc} ${-size}${arc} ${size}Z`;
}

function buildTower(centerX: number, height: number): string {
  return `M${centerX - 9} 90v${14 - height}h3v-7h3v-7h6v7h3v7h3V90`;
}

/** By collection id. Coordinates are within `COVER_WIDTH` by `COVER_HEIGHT`. */
export const COVER_GEOMETRY: Record<string, CoverGeometry> = {
  'thirty-day-starter': {
    color: 'blue',
    strokePath: repeatPath(11, (index) => buildRay(15 + 15 * index)),
    fillPath: buildCircle(80, 90, 28),
  },
  'seven-virtues': {
    color: 'red',
    strokePath: repeatPath(6, (index) => buildArch(22 + 11 * index)),
    fillPath: buildArch(11),
  },
  'choosing-values': {
    color: 'green',
    strokePath: repeatPath(6, (index) => buildCircle(80, 45, 22 + 13 * index)),
    fillPath: buildCircle(80, 45, 9),
  },
  'facing-facts': {
    color: 'purple',
    strokePath: repeatPath(7, (index) => buildDiamond(26 + 15 * index)),
    fillPath: buildDiamond(12),
  },
  'clear-thinking': {
    color: 'brown',
    strokePath: buildCircle(64, 45, 30) + buildCircle(96, 45, 30),
    fillPath: 'M80 19.6a30 30 0 0 1 0 50.8a30 30 0 0 1 0 -50.8Z',
  },
  'knowing-yourself': {
    color: 'blue',
    strokePath: repeatPath(5, (index) => buildLens(24 + 14 * index)),
    fillPath: buildCircle(80, 45, 12),
  },
  'earning-self-esteem': {
    color: 'green',
    strokePath: repeatPath(10, (index) => buildTriangle(42 + 13 * index)),
    fillPath: buildTriangle(29),
  },
  'productive-work': {
    color: 'gray',
    strokePath: repeatPath(6, (index) => buildBar(17 + 18 * index, 18, 14 + 10 * index)),
    fillPath: buildBar(125, 18, 75),
  },
  'love-and-friendship': {
    color: 'red',
    strokePath: repeatPath(6, (index) => buildHeart(19 + 10 * index)),
    fillPath: buildHeart(10),
  },
  'acting-on-principle': {
    color: 'brown',
    strokePath: repeatPath(13, (index) => `M${14 + 11 * index} 0v${54 - 7 * Math.abs(index - 6)}`),
    fillPath: 'M80 50l9 10l-9 21l-9 -21Z',
  },
  'living-in-society': {
    color: 'gray',
    strokePath: [30, 52, 42, 72, 56, 36, 46]
      .map((height, index) => buildTower(14 + 22 * index, height))
      .join(''),
    fillPath: buildTower(80, 72),
  },
  'art-and-outlook': {
    color: 'purple',
    strokePath: repeatPath(6, (index) => `M0 ${54 + 8 * index}q40 -22 80 0t80 0`),
    fillPath: 'M116 12q3 16 19 19q-16 3 -19 19q-3 -16 -19 -19q16 -3 19 -19Z',
  },
};
