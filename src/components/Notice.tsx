import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/palette';
import { radius, spacing, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { type LinkAction, TextLink } from './TextLink';

interface NoticeProps {
  /** Text, or nested `AppText` elements. */
  children: ReactNode;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: LinkAction;
  secondaryAction?: LinkAction;
}

/** A tinted banner. */
export function Notice({
  children,
  title,
  tone = 'info',
  icon,
  action,
  secondaryAction,
}: NoticeProps): ReactElement {
  const { background, foreground } = usePalette().tones[tone];
  const Icon = icon ?? (tone === 'warning' || tone === 'danger' ? TriangleAlert : Info);
  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <Icon size={18} color={foreground} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="control" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText variant="secondary" color={foreground}>
          {children}
        </AppText>
        {action && (
          <View style={styles.action}>
            <TextLink {...action} color={foreground} />
            {secondaryAction && <TextLink {...secondaryAction} color={foreground} />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radius.input },
  text: { flex: 1, gap: 2 },
  action: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
