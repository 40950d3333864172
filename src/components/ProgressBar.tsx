import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../theme/palette';
import { radius } from '../theme/tokens';

interface ProgressBarProps {
  label: string;
  doneCount: number;
  totalCount: number;
}

export function ProgressBar({ label, doneCount, totalCount }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = totalCount === 0 ? 0 : Math.round((doneCount / totalCount) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { height: 8, borderRadius: radius.full, backgroundColor: palette.tones.neutral.background },
  fill: { height: '100%', borderRadius: radius.full, backgroundColor: palette.primary },
}));
