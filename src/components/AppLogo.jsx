import Svg, { Rect } from 'react-native-svg';
import { BRAND_COLORS } from '../theme/colors.js';

const THREAD_WIDTH = 12;

// A plain weave. Each segment is [position across the thread, start along it, length].
const WARP_SEGMENTS = [
  [25, 15, 24.5],
  [25, 56.5, 24.5],
  [42, 15, 7.5],
  [42, 39.5, 17],
  [42, 73.5, 7.5],
  [59, 15, 24.5],
  [59, 56.5, 24.5],
];
const WEFT_SEGMENTS = [
  [25, 15, 7.5],
  [25, 39.5, 17],
  [25, 73.5, 7.5],
  [42, 15, 24.5],
  [42, 56.5, 24.5],
  [59, 15, 7.5],
  [59, 39.5, 17],
  [59, 73.5, 7.5],
];

export function AppLogo({ size = 96 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={BRAND_COLORS.background} />
      {WARP_SEGMENTS.map(([x, y, height]) => (
        <Rect
          key={`${x},${y}`}
          x={x}
          y={y}
          width={THREAD_WIDTH}
          height={height}
          rx={2.5}
          fill={BRAND_COLORS.warp}
        />
      ))}
      {WEFT_SEGMENTS.map(([y, x, width]) => (
        <Rect
          key={`${x},${y}`}
          x={x}
          y={y}
          width={width}
          height={THREAD_WIDTH}
          rx={2.5}
          fill={BRAND_COLORS.weft}
        />
      ))}
    </Svg>
  );
}
