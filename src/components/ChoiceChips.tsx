import type { ReactElement } from 'react';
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

export function ChoiceChips<Value>({
  choices,
  selectedValues,
  onPress,
  isScrollable,
}: ChoiceChipsProps<Value>): ReactElement {
  const styles = useStyles();
  const chips = choices.map(({ value, label }) => {
    const isSelected = selectedValues.includes(value);
    return (
      <Chip
        key={String(value)}
        mode="outlined"
        selected={isSelected}
        showSelectedCheck={false}
        accessibilityLabel={label}
        maxFontSizeMultiplier={1.6}
        onPress={() => onPress(value)}
        style={[styles.chip, isSelected && styles.selectedChip]}
        textStyle={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </Chip>
    );
  });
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
    maxWidth: '100%',
    borderRadius: radius.full,
    borderColor: palette.border,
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
