import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { Product } from '../../domain/products';
import { createStyleHook, usePalette } from '../../theme/palette';
import { radius, spacing } from '../../theme/tokens';
import { getPlanText } from './planText';

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({ product, isSelected, isDisabled, onSelect }: PlanOptionProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  const { name, detail, price } = getPlanText(product, t);
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={t('paywall.plans.optionLabel', { name, price, detail })}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Icon size={22} color={isSelected ? palette.primary : palette.inputBorder} />
      <View style={styles.text}>
        <View style={styles.description}>
          <AppText variant="cardTitle">{name}</AppText>
          <AppText variant="secondary">{detail}</AppText>
        </View>
        <AppText variant="cardTitle" style={styles.price}>
          {price}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  // The padding gives up what the border gains, so selecting a card moves nothing.
  selectedCard: {
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: palette.primary,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  description: { maxWidth: '100%' },
  price: { maxWidth: '100%' },
}));
