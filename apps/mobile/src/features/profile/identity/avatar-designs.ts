import type { coverColors } from '@firsthand/design-tokens';

import type { AvatarKey } from '../../../domain/profile';

/** Drawn in a 100 by 100 box, in this order: a brass disc, a dark silhouette and brass lines. */
interface AvatarDesign {
  label: string;
  color: keyof typeof coverColors;
  disc: { cx: number; cy: number; r: number };
  silhouettePath: string;
  strokePath: string;
}

export const AVATAR_DESIGNS: Record<AvatarKey, AvatarDesign> = {
  tower: {
    label: 'Tower',
    color: 'blue',
    disc: { cx: 50, cy: 50, r: 32 },
    silhouettePath: 'M31 100V68h6V52h5V39h4.5V31h2.5V12h2V31h2.5v8H58V52h5V68h6v32Z',
    strokePath: 'M50 38V100M45.5 50V100M54.5 50V100',
  },
  sunrise: {
    label: 'Sunrise',
    color: 'red',
    disc: { cx: 50, cy: 62, r: 21 },
    silhouettePath: 'M0 62H100V100H0Z',
    strokePath:
      'M50 35V14M60 37L66 23M40 37L34 23M69 43L79 33M31 43L21 33M75 52L86 47M25 52L14 47' +
      'M29 69H71M35 76H65M41 83H59M46 90H54',
  },
  bridge: {
    label: 'Bridge',
    color: 'green',
    disc: { cx: 50, cy: 33, r: 13 },
    silhouettePath:
      'M0 66H24V32h2V26h3v6h2V66H69V32h2V26h3v6h2V66H100v6H76V84H100V100H0V84H24V72H0ZM31 72V84H69V72Z',
    strokePath:
      'M0 64Q18 58 27.5 32Q50 84 72.5 32Q82 58 100 64M0 66H100' +
      'M36 48V66M43 55.5V66M50 58V66M57 55.5V66M64 48V66M18 50V66M82 50V66M11 58V66M89 58V66M40 90H60',
  },
  compass: {
    label: 'Compass',
    color: 'purple',
    disc: { cx: 50, cy: 50, r: 27 },
    silhouettePath:
      'M50 10L55 39L66 34L61 45L90 50L61 55L66 66L55 61L50 90L45 61L34 66L39 55L10 50L39 45L34 34L45 39Z',
    strokePath: 'M50 20V44M50 56V80M20 50H44M56 50H80M50 44L56 50L50 56L44 50Z',
  },
  summit: {
    label: 'Summit',
    color: 'brown',
    disc: { cx: 60, cy: 40, r: 22 },
    silhouettePath: 'M0 84L42 30L64 62L73 52L100 84V100H0Z',
    strokePath: 'M42 30L38 50L46 62L40 78L46 100M38 50L24 70M46 62L60 84M73 52L72 68L80 80',
  },
  railway: {
    label: 'Railway',
    color: 'purple',
    disc: { cx: 50, cy: 46, r: 26 },
    silhouettePath: 'M0 52H100V100H0Z',
    strokePath: 'M48 52L26 100M52 52L74 100M44 57H56M40 63H60M35 71H65M29 81H71M23 93H77',
  },
  torch: {
    label: 'Torch',
    color: 'red',
    disc: { cx: 50, cy: 44, r: 28 },
    silhouettePath:
      'M52 21C52 31 62 35 61 44Q60 52 50 52T39 44Q39 38 44 33Q44 38 47 39C45 31 47 26 52 21Z' +
      'M35 55H65v5H61v6H57L54 100H46L43 66H39V60H35Z',
    strokePath: 'M42 60H58M45 66H55M50 70V100',
  },
  arch: {
    label: 'Arch',
    color: 'green',
    disc: { cx: 50, cy: 60, r: 21 },
    silhouettePath:
      'M0 100V76H22V36h5V28H37V22H63v6H73v8h5V76H100V100ZM39 76H61V56a11 11 0 0 0-22 0Z',
    strokePath:
      'M34 76V56a16 16 0 0 1 32 0V76M29 76V56a21 21 0 0 1 42 0V76M42 28H58M34 82H66M29 88H71',
  },
};
