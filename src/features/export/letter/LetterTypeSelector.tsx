import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { LETTER_TYPES, type LetterType } from '../../../documents/letters/letterInput';
import { createStyleHook, usePalette } from '../../../theme/palette';
import { radius, spacing } from '../../../theme/tokens';

interface LetterTypeSelectorProps {
  selectedType: LetterType;
  onSelect: (type: LetterType) => void;
}

const MAX_FONT_SCALE = 1.6;

/** Each label has a line break, so that all three types are in view. At a large font size the segments wrap. */
export function LetterTypeSelector({ selectedType, onSelect }: LetterTypeSelectorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="radiogroup" style={styles.selector}>
      {LETTER_TYPES.map((type) => {
        const isSelected = type === selectedType;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            label={t(`documents.letter.title.${type}`)}
            onPress={() => onSelect(type)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="label"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              color={isSelected ? palette.onPrimary : undefined}
              style={styles.label}
            >
              {t(`exportPreview.letter.type.${type}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  selector: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radius.panel + spacing.xs,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.panel,
  },
  selectedSegment: { backgroundColor: palette.primary },
  label: { textAlign: 'center' },
}));
