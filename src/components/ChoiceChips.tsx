import { memo, type ReactElement, useCallback, useLayoutEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { createStyleHook } from '../theme/palette';
import { radius, spacing, TOUCH_TARGET_SIZE, typography } from '../theme/tokens';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
  choices: readonly Choice<Value>[];
  selectedValues: readonly Value[];
  onPress: (value: Value) => void;
  /** One row that scrolls to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
}

interface ChoiceChipProps extends Choice<unknown> {
  isSelected: boolean;
  onPress: (value: unknown) => void;
}

/** Memoized, so that a tap in a row of twenty renders two chips. */
const ChoiceChip = memo(function ChoiceChip({
  value,
  label,
  isSelected,
  onPress,
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Chip
      mode="outlined"
      selected={isSelected}
      showSelectedCheck={false}
      accessibilityLabel={label}
      // Paper truncates a chip to one line, and the longest label fits a width of 320 up to this scale.
      maxFontSizeMultiplier={1.3}
      onPress={() => onPress(value)}
      style={[styles.chip, isSelected && styles.selectedChip]}
      textStyle={[styles.label, isSelected && styles.selectedLabel]}
    >
      {label}
    </Chip>
  );
});

export function ChoiceChips<Value>({
  choices,
  selectedValues,
  onPress,
  isScrollable,
}: ChoiceChipsProps<Value>): ReactElement {
  const styles = useStyles();
  const latestOnPress = useRef(onPress);
  useLayoutEffect(() => {
    latestOnPress.current = onPress;
  });
  const pressValue = useCallback((value: unknown) => latestOnPress.current(value as Value), []);
  const chips = choices.map(({ value, label }) => (
    <ChoiceChip
      key={String(value)}
      value={value}
      label={label}
      isSelected={selectedValues.includes(value)}
      onPress={pressValue}
    />
  ));
  if (!isScrollable) return <View style={styles.wrapped}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {chips}
    </ScrollView>
  );
}

/** Returns `values` with `value` added when it is absent and removed when it is present. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

const useStyles = createStyleHook((palette) => ({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrolled: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    borderRadius: radius.full,
    borderColor: palette.chipBorder,
    backgroundColor: palette.surface,
  },
  selectedChip: { borderColor: palette.primary, backgroundColor: palette.primary },
  label: {
    ...typography.control,
    flexShrink: 1,
    marginVertical: (TOUCH_TARGET_SIZE - typography.control.lineHeight) / 2,
    color: palette.textSecondary,
  },
  selectedLabel: { color: palette.onPrimary },
}));
