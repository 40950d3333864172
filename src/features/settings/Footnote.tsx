import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme/tokens';

/** Explanatory text outside a card, aligned with the section titles. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="secondary" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
