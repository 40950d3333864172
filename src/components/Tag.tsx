import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/palette';
import { radius, spacing, type Tone } from '../theme/tokens';
import { AppText } from './AppText';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A read-only pill. */
export function Tag({ label, tone = 'neutral', icon: Icon }: TagProps): ReactElement {
  const { background, foreground } = usePalette().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      {Icon && <Icon size={13} color={foreground} strokeWidth={2.4} />}
      <AppText variant="chip" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
  label: { flexShrink: 1 },
});
