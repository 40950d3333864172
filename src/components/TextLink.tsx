import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../theme/palette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface LinkAction {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when the visible text needs its context. */
  accessibilityLabel?: string;
}

/** A text-only button without padding, which aligns with the text around it. */
export function TextLink({
  label,
  onPress,
  accessibilityLabel,
  color,
}: LinkAction & { color?: string }): ReactElement {
  const palette = usePalette();
  return (
    <Touchable label={accessibilityLabel ?? label} onPress={onPress} style={styles.link}>
      <AppText variant="control" color={color ?? palette.primary}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', maxWidth: '100%' },
});
