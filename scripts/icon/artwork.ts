// The mark, a badge on a strap, on the 108-unit canvas of an Android adaptive icon. Launchers show
// the central 72 units, and every mask keeps the central circle with a diameter of 66.

/** A path that uses the even-odd fill rule, so a nested subpath is a hole. */
export interface Shape {
  pathData: string;
  color: string;
}

export const ICON_BACKGROUND_COLOR = '#2150C8';
const WHITE = '#FFFFFF';

export function createRoundedRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `A${radius},${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return [
    `M${x + radius},${y}`,
    `H${right - radius} ${arc} ${right},${y + radius}`,
    `V${bottom - radius} ${arc} ${right - radius},${bottom}`,
    `H${x + radius} ${arc} ${x},${bottom - radius}`,
    `V${y + radius} ${arc} ${x + radius},${y} Z`,
  ].join(' ');
}

function createCircle(centerX: number, centerY: number, radius: number): string {
  return createRoundedRectangle(centerX - radius, centerY - radius, 2 * radius, 2 * radius, radius);
}

const LEFT_STRAP = 'M25,0 H34 L57.5,37 H50.5 Z';
const RIGHT_STRAP = 'M83,0 H74 L50.5,37 H57.5 Z';
const BADGE = createRoundedRectangle(37, 41, 34, 41, 6);
const SLOT = createRoundedRectangle(48, 45, 12, 3, 1.5);
const CLIP = createRoundedRectangle(51.5, 35, 5, 12, 2);
const CHECK_CIRCLE = createCircle(54, 60.5, 8.5);
const CHECK = 'M49.2,60.9 L50.9,59.2 L52.9,61.2 L57.2,56.9 L58.9,58.6 L52.9,64.6 Z';
const NAME_LINE = createRoundedRectangle(44.5, 73, 19, 3.5, 1.75);

export const LAUNCHER_SHAPES: Shape[] = [
  { pathData: RIGHT_STRAP, color: '#6F95F2' },
  { pathData: LEFT_STRAP, color: '#A9C2FF' },
  { pathData: `${BADGE} ${SLOT}`, color: WHITE },
  { pathData: CLIP, color: '#16264A' },
  { pathData: CHECK_CIRCLE, color: '#2E9A62' },
  { pathData: CHECK, color: WHITE },
  { pathData: NAME_LINE, color: '#16264A' },
];

export const MONOCHROME_SHAPES: Shape[] = [
  RIGHT_STRAP,
  LEFT_STRAP,
  CLIP,
  [BADGE, SLOT, CHECK_CIRCLE, CHECK, NAME_LINE].join(' '),
].map((pathData) => ({ pathData, color: WHITE }));

/** Simplified for the status bar, on a 24-unit canvas. */
export const NOTIFICATION_SHAPES: Shape[] = [
  'M6.5,1 H9.2 L13.2,7 V9 H10.8 V7 Z',
  'M17.5,1 H14.8 L10.8,7 V9 H13.2 V7 Z',
  `${createRoundedRectangle(5.5, 8.5, 13, 14.5, 2.5)} M8,16 L9.4,14.6 L11,16.2 L14.6,12.6 L16,14 L11,19 Z`,
].map((pathData) => ({ pathData, color: WHITE }));
