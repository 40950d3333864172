import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/palette';
import { spacing, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface MessagePanelProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** A picture in place of the icon. */
  illustration?: ReactNode;
  /** What to do next, usually a `Button`. */
  children?: ReactNode;
}

/** The centred content of an empty, no-results or error state. It fills a parent that can grow. */
export function MessagePanel(props: MessagePanelProps): ReactElement {
  const { title, message, icon, tone = 'neutral', illustration, children } = props;
  const palette = usePalette();
  return (
    <View style={styles.panel}>
      {icon ? <IconTile icon={icon} tone={tone} size={72} isRound /> : illustration}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText color={palette.textSecondary} style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { width: '100%', maxWidth: 320, gap: spacing.sm },
  centered: { textAlign: 'center' },
});
