import { darkColors, lightColors, skylineColors, type Colors } from '@firsthand/design-tokens';

function createCheckInColors(colors: Colors, skyColors: typeof skylineColors.morning) {
  return {
    ...skyColors,
    sun: colors.heroAccent,
    title: colors.heroLabel,
    text: colors.heroText,
    caption: colors.heroTextSecondary,
    button: colors.heroBorder,
    nextButton: colors.heroButton,
    onNextButton: colors.onHeroButton,
  };
}

function createDaysLeftColors(colors: Colors) {
  return {
    background: colors.surface,
    title: colors.accentText,
    text: colors.text,
    caption: colors.textTertiary,
    filledCell: colors.primary,
    emptyCell: colors.surfaceMuted,
    nextCellBorder: colors.accent,
  };
}

/**
 * A reduced skyline, because iOS draws each building as a view in every timeline entry. `right`
 * and `bottom` are distances in points from the widget's edges; the sun's are to its center.
 */
const SKYLINE = {
  sun: { right: 60, bottom: 21, radius: 25 },
  haloRings: [
    { radius: 35, opacity: 0.3 },
    { radius: 48, opacity: 0.15 },
    { radius: 63, opacity: 0.1 },
    { radius: 80, opacity: 0.07 },
  ],
  backRow: [
    { right: 104, width: 14, height: 17 },
    { right: 82, width: 13, height: 30 },
    { right: 59, width: 12, height: 22 },
    { right: 14, width: 15, height: 39 },
    { right: 17, width: 9, height: 47 },
    { right: 0, width: 10, height: 28 },
  ],
  frontRow: [
    { right: 116, width: 10, height: 7 },
    { right: 93, width: 16, height: 13 },
    { right: 69, width: 17, height: 18 },
    { right: 73, width: 9, height: 25 },
    { right: 52, width: 13, height: 12 },
    { right: 29, width: 24, height: 26 },
    { right: 32, width: 18, height: 44 },
    { right: 35, width: 12, height: 56 },
    { right: 38, width: 6, height: 63 },
    { right: 40.25, width: 1.5, height: 75 },
    { right: 5, width: 17, height: 22 },
  ],
};

export const CHECK_IN_THEME = {
  light: createCheckInColors(lightColors, skylineColors.morning),
  dark: createCheckInColors(darkColors, skylineColors.evening),
  skyline: SKYLINE,
};

export const DAYS_LEFT_THEME = {
  light: createDaysLeftColors(lightColors),
  dark: createDaysLeftColors(darkColors),
  grid: { rowCount: 5, columnCount: 20, gap: 1.5, cornerRadius: 1.2 },
};

export type Building = (typeof SKYLINE.frontRow)[number];
