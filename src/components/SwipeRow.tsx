import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { usePalette } from '../theme/palette';
import { spacing, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

interface SwipeRowProps {
  /** What a screen reader says for the row. */
  label: string;
  onPress: () => void;
  /** Revealed by a swipe to the left, and offered to screen readers as accessibility actions. */
  actions: readonly SwipeAction[];
  /** The style of the pressable content. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable row with swipe actions. Its parent clips it to a card's corners. */
export function SwipeRow({ label, onPress, actions, style, children }: SwipeRowProps): ReactElement {
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);

  function renderActions(_progress: unknown, _translation: unknown, swipeable: SwipeableMethods): ReactNode {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {actions.map(({ label: actionLabel, icon: Icon, tone, onPress: runAction }) => (
          <Touchable
            key={actionLabel}
            label={actionLabel}
            tabIndex={isOpen ? 0 : -1}
            style={[styles.action, { backgroundColor: palette.tones[tone].background }]}
            onPress={() => {
              swipeable.close();
              runAction();
            }}
          >
            <Icon size={20} color={palette.tones[tone].foreground} />
            <AppText variant="chip" color={palette.tones[tone].foreground} maxFontSizeMultiplier={1.3}>
              {actionLabel}
            </AppText>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      childrenContainerStyle={{ backgroundColor: palette.surface }}
    >
      <Touchable
        label={label}
        onPress={isOpen ? undefined : onPress}
        accessibilityActions={actions.map((action) => ({ name: action.label, label: action.label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find((action) => action.label === nativeEvent.actionName)?.onPress()
        }
        style={style}
      >
        {children}
      </Touchable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
