import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { LOGO } from '@/theme/logo';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={LOGO.viewBox} aria-hidden>
      <Rect {...LOGO.tile} />
      <Circle {...LOGO.head} />
      <Path {...LOGO.arm} fill="none" strokeLinecap="round" />
      <Circle {...LOGO.hand} />
    </Svg>
  );
}
