import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { PALETTES } from '@/theme/tokens';

const { primary, success, foreground } = PALETTES.dark;

/** A pupil raising a hand. It has the same colours in both themes. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={26} fill={primary} />
      <Circle cx={42} cy={37} r={10} fill={foreground} />
      <Path
        d="M26 74c0-11 6-18 16-18 14 0 24-9 26-24"
        fill="none"
        stroke={foreground}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Circle cx={69} cy={18} r={5.5} fill={success} />
    </Svg>
  );
}
