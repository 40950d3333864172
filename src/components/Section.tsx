import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { type LinkAction, TextLink } from './TextLink';

interface SectionTitleProps {
  title: string;
  /** Plain text at the end of the title row, such as a count. */
  detail?: string;
  action?: LinkAction;
}

export function SectionTitle({ title, detail, action }: SectionTitleProps): ReactElement {
  return (
    <View style={[styles.titleRow, action === undefined && styles.padded]}>
      <AppText role="heading" variant="sectionTitle" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
      {action && <TextLink {...action} />}
    </View>
  );
}

export function Section({
  children,
  ...titleProps
}: SectionTitleProps & { children: ReactNode }): ReactElement {
  return (
    <View style={titleProps.action && styles.raised}>
      <SectionTitle {...titleProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  padded: { paddingVertical: spacing.sm },
  /** Offsets the taller title row that an action's touch target causes. */
  raised: { marginTop: -spacing.xs },
  title: { flexShrink: 1 },
  content: { gap: spacing.md },
});
