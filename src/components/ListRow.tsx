import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/palette';
import { spacing, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { RowIcon } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the chevron that a pressable row has by default. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    icon,
    tone = 'neutral',
    trailing,
    isDestructive = false,
    label,
    ...touchableProps
  } = props;
  const palette = usePalette();
  const hasChevron = trailing === undefined && !isDestructive && Boolean(props.onPress);
  const content = (
    <>
      {icon && <RowIcon icon={icon} tone={isDestructive ? 'danger' : tone} />}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={1.8}
          color={isDestructive ? palette.tones.danger.foreground : undefined}
        >
          {title}
        </AppText>
        {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {hasChevron ? <ChevronRight size={18} color={palette.textSecondary} /> : trailing}
    </>
  );
  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={label ?? (subtitle ? `${title}, ${subtitle}` : title)}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
