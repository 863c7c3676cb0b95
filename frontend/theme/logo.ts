import { PALETTES } from './tokens';

const { primary, success, foreground } = PALETTES.dark;

/** The SVG attributes of the mark, a pupil raising a hand. They are the same in both themes. */
export const LOGO = {
  viewBox: '0 0 96 96',
  tile: { width: 96, height: 96, rx: 26, fill: primary },
  head: { cx: 42, cy: 37, r: 10, fill: foreground },
  arm: { d: 'M26 74c0-11 6-18 16-18 14 0 24-9 26-24', stroke: foreground, strokeWidth: 9 },
  hand: { cx: 69, cy: 18, r: 5.5, fill: success },
};
