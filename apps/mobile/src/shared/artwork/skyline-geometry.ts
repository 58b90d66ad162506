/** All coordinates are in this box, with the ground along its bottom edge. */
export const SKYLINE_BOX = { width: 200, height: 130 };

type Block = [left: number, top: number, width: number];
type WindowRow = [left: number, top: number, windowCount: number];

function buildBlocksPath(blocks: Block[]): string {
  return blocks
    .map(([left, top, width]) => `M${left} ${top}h${width}V${SKYLINE_BOX.height + 1}H${left}z`)
    .join('');
}

function buildWindowsPath(rows: WindowRow[]): string {
  return rows
    .flatMap(([left, top, windowCount]) =>
      Array.from({ length: windowCount }, (_, index) => `M${left + index * 5} ${top}h1.6v3h-1.6z`),
    )
    .join('');
}

// prettier-ignore
export const BACK_ROW_PATH = buildBlocksPath([
  [10, 106, 24], [15, 99, 14],
  [47, 86, 22], [51, 78, 14],
  [86, 94, 20],
  [154, 68, 24], [158, 58, 16], [162, 52, 8],
  [184, 86, 20],
]);

// prettier-ignore
export const FRONT_ROW_PATH = buildBlocksPath([
  [-2, 119, 16],
  [25, 112, 26], [30, 106, 16],
  [63, 102, 26], [67, 93, 18], [72, 88, 8],
  [96, 110, 20],
  [115, 88, 38], [120, 60, 28], [124.5, 40, 19], [129, 29, 10], [133, 10, 2],
  [164, 100, 28], [169, 90, 18],
]);

export const TOWER_LINES_PATH = 'M129 46V130M134 34V130M139 46V130';

/** One path for each group of windows that lights up together, from the street to the tower's top. */
// prettier-ignore
export const WINDOW_GROUP_PATHS = [
  buildWindowsPath([[33.5, 119, 2], [70.5, 120, 3], [99.5, 116, 3], [99.5, 123, 3]]),
  buildWindowsPath([[172.5, 96, 3], [172.5, 103, 3], [123.5, 101, 5]]),
  buildWindowsPath([[123.5, 94, 5], [123.5, 66, 5]]),
];

export const MOON_PATH = 'M89 26a14 14 0 1 0 11 19a11.5 11.5 0 0 1 -11 -19z';

/** The sun, or in the evening the moon. */
export const LIGHT_SOURCES = {
  morning: { x: 104, y: 96, radius: 40, haloOpacity: 0.3 },
  midday: { x: 88, y: 42, radius: 19, haloOpacity: 0.3 },
  evening: { x: 86, y: 40, radius: 14, haloOpacity: 0.16 },
};

/** The distance from the edge of the light source to each halo ring. */
export const HALO_OFFSETS = [16, 36, 60, 88];
