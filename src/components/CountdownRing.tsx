import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { navy } from '../theme/tokens';

interface CountdownRingProps {
  segmentCount: number;
  /** The last `litCount` segments, counted clockwise from the top, are drawn in `color`. */
  litCount: number;
  color?: string;
  size?: number;
  /** The content of the centre. */
  children?: ReactNode;
}

const RADIUS = 45;
const STROKE_WIDTH = 10;
const GAP_FRACTION = 0.24;
/** Longer periods are scaled down to this many segments, which are still distinct at the card's size. */
const MAX_SEGMENT_COUNT = 60;

function formatPoint(turns: number): string {
  const angle = turns * 2 * Math.PI;
  return `${(50 + RADIUS * Math.sin(angle)).toFixed(2)} ${(50 - RADIUS * Math.cos(angle)).toFixed(2)}`;
}

function buildSegmentPath(startIndex: number, endIndex: number, segmentCount: number): string {
  const largeArcFlag = segmentCount === 1 ? 1 : 0;
  let path = '';
  for (let index = startIndex; index < endIndex; index += 1) {
    const start = formatPoint((index + GAP_FRACTION / 2) / segmentCount);
    const end = formatPoint((index + 1 - GAP_FRACTION / 2) / segmentCount);
    path += `M${start}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end}`;
  }
  return path;
}

/** A segmented ring for navy surfaces. It is decorative: the text beside it carries the meaning. */
export function CountdownRing(props: CountdownRingProps): ReactElement {
  const { segmentCount, litCount, color = navy.ring.normal, size = 96, children } = props;
  const drawnCount = Math.max(1, Math.min(segmentCount, MAX_SEGMENT_COUNT));
  const litFraction = Math.min(1, litCount / Math.max(1, segmentCount));
  const firstLitIndex = drawnCount - Math.round(litFraction * drawnCount);
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg viewBox="0 0 100 100" width={size} height={size} fill="none" style={StyleSheet.absoluteFill}>
        <Path
          d={buildSegmentPath(0, firstLitIndex, drawnCount)}
          stroke={navy.overlay}
          strokeWidth={STROKE_WIDTH}
        />
        <Path
          d={buildSegmentPath(firstLitIndex, drawnCount, drawnCount)}
          stroke={color}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
