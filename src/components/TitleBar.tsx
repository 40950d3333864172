import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { goBack } from '../hooks/navigation';
import { spacing, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface TitleBarProps {
  title: string;
  actions?: ReactNode;
}

const MAX_TITLE_SCALE = 1.3;

/** The large title of a tab. */
export function TabTitleBar({ title, actions }: TitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <AppText
        role="heading"
        variant="screenTitle"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.tabTitle}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

/** The title of a stack screen, with its back or close button. */
export function StackTitleBar({
  title,
  actions,
  exit = 'back',
}: TitleBarProps & { exit?: 'back' | 'close' }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={[styles.side, exit === 'close' && styles.wideSide]}>
        <RoundButton icon={exit === 'back' ? ArrowLeft : X} label={t(`common.${exit}`)} onPress={goBack} />
      </View>
      <AppText
        role="heading"
        variant="cardTitle"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.stackTitle}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET_SIZE + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tabTitle: { flex: 1 },
  stackTitle: { flex: 1, textAlign: 'center' },
  /** Balances the Save button of an editor, so that the title is centred. */
  wideSide: { minWidth: 72 },
  side: { minWidth: TOUCH_TARGET_SIZE, flexDirection: 'row', gap: spacing.sm },
  trailing: { justifyContent: 'flex-end' },
});
