import type { CheckInButton } from '../../../domain/widget-content';
import { CHECK_IN_THEME, DAYS_LEFT_THEME, type Building } from '../widget-theme';

const ICON_BOX_SIZE = 24;
const ICON_PATHS: Record<CheckInButton['icon'], string> = {
  check: 'M5 12.5l4.5 4.5L19 7.5',
  morning: 'M3 17h18M8 20.5h8M7 17a5 5 0 0 1 10 0M12 6v2.5M4.5 9.5l1.8 1.8M19.5 9.5l-1.8 1.8',
  midday:
    'M8 12a4 4 0 1 0 8 0a4 4 0 1 0 -8 0M12 3v2M12 19v2M3 12h2M19 12h2M5.6 5.6L7 7M17 17l1.4 1.4M5.6 18.4L7 17M17 7l1.4-1.4',
  evening: 'M10 4a8.2 8.2 0 1 0 10 10a8 8 0 0 1 -10 -10z',
};

export function buildIconSvg(icon: CheckInButton['icon'], color: string): string {
  return buildSvg(ICON_BOX_SIZE, ICON_BOX_SIZE, [
    `<path d="${ICON_PATHS[icon]}" fill="none" stroke="${color}" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round"/>`,
  ]);
}

export function buildSkylineSvg(
  width: number,
  height: number,
  colors: typeof CHECK_IN_THEME.light,
): string {
  const { sun, haloRings, backRow, frontRow } = CHECK_IN_THEME.skyline;
  const sunCenter = `cx="${width - sun.right}" cy="${height - sun.bottom}"`;

  function buildRect(building: Building, color: string): string {
    const left = width - building.right - building.width;
    return `<rect x="${left}" y="${height - building.height}" width="${building.width}" height="${building.height}" fill="${color}"/>`;
  }

  return buildSvg(width, height, [
    ...haloRings.map(
      ({ radius, opacity }) =>
        `<circle ${sunCenter} r="${radius}" fill="none" stroke="${colors.sun}" stroke-width="0.7" stroke-opacity="${opacity}"/>`,
    ),
    `<circle ${sunCenter} r="${sun.radius}" fill="${colors.sun}"/>`,
    ...backRow.map((building) => buildRect(building, colors.backRow)),
    ...frontRow.map((building) => buildRect(building, colors.frontRow)),
  ]);
}

/** The cells are square, so `width` determines the height. */
export function buildGridSvg(
  width: number,
  filledCellCount: number,
  colors: typeof DAYS_LEFT_THEME.light,
): string {
  const { rowCount, columnCount, gap, cornerRadius } = DAYS_LEFT_THEME.grid;
  const cellPitch = width / columnCount;
  const cellSize = cellPitch - gap;

  function getCellPaint(cellIndex: number): string {
    if (cellIndex === filledCellCount) return `fill="none" stroke="${colors.nextCellBorder}"`;
    return `fill="${cellIndex < filledCellCount ? colors.filledCell : colors.emptyCell}"`;
  }

  const cells = Array.from({ length: rowCount * columnCount }, (_, cellIndex) => {
    const left = (cellIndex % columnCount) * cellPitch + gap / 2;
    const top = Math.floor(cellIndex / columnCount) * cellPitch + gap / 2;
    return `<rect x="${left}" y="${top}" width="${cellSize}" height="${cellSize}" rx="${cornerRadius}" ${getCellPaint(cellIndex)}/>`;
  });
  return buildSvg(width, rowCount * cellPitch, cells);
}

function buildSvg(width: number, height: number, elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${elements.join('')}</svg>`;
}
