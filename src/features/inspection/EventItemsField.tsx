import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { toggleValue } from '../../components/ChoiceChips';
import { FieldFrame } from '../../components/form/FieldFrame';
import { TextLink } from '../../components/TextLink';
import { Touchable } from '../../components/Touchable';
import type { CaseEventFormValues } from '../../domain/forms/caseEventForm';
import { formatItemLabel } from '../../domain/inspection';
import type { Citation } from '../../domain/model';
import { usePalette } from '../../theme/palette';
import { spacing } from '../../theme/tokens';

interface EventItemsFieldProps {
  control: Control<CaseEventFormValues, unknown, CaseEventFormValues>;
  citations: readonly Citation[];
}

export function EventItemsField({ control, citations }: EventItemsFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name: 'citationIds' });
  const areAllSelected = citations.every(({ id }) => field.value.includes(id));
  return (
    <FieldFrame name="citationIds" label={t('inspection.event.items')} error={fieldState.error?.message}>
      <View>
        {citations.map((citation) => {
          const isSelected = field.value.includes(citation.id);
          const Icon = isSelected ? SquareCheck : Square;
          const label = formatItemLabel(citation, t);
          return (
            <Touchable
              key={citation.id}
              role="checkbox"
              aria-checked={isSelected}
              label={label}
              onPress={() => field.onChange(toggleValue(field.value, citation.id))}
              style={styles.item}
            >
              <Icon size={22} color={isSelected ? palette.primary : palette.textSecondary} />
              <AppText style={styles.label}>{label}</AppText>
            </Touchable>
          );
        })}
        <TextLink
          label={t(areAllSelected ? 'inspection.event.selectNone' : 'inspection.event.selectAll')}
          onPress={() => field.onChange(areAllSelected ? [] : citations.map(({ id }) => id))}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  label: { flex: 1 },
});
