import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { ListRow } from '../../../components/ListRow';
import { GroupedCell } from '../../../components/SurfaceCard';
import type { LetterType } from '../../../documents/letters/letterInput';
import {
  hasFailedReinspection,
  type LetterCandidate,
  type LetterSelection,
  toggleGround,
  toggleItem,
} from '../../../documents/letters/selection';
import { formatItemLabel } from '../../../domain/inspection';
import { CONTEST_SCOPES } from '../../../domain/model';
import { joinDetails } from '../../../domain/text';
import { usePalette } from '../../../theme/palette';
import { spacing } from '../../../theme/tokens';

interface SelectionProps {
  type: LetterType;
  selection: LetterSelection;
  onChange: (selection: LetterSelection) => void;
}

interface ItemSheetProps extends SelectionProps {
  candidates: readonly LetterCandidate[];
  onClose: () => void;
}

function CandidateRow({
  type,
  candidate,
  selection,
  onChange,
}: SelectionProps & { candidate: LetterCandidate }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { citation, isIncluded, grounds } = candidate;
  const subtitle = joinDetails([
    t(`classification.${citation.classification}`),
    citation.outcome !== 'pending' && t(`outcome.${citation.outcome}`),
    type === 'contest' && citation.contestStatus === 'not_contesting' && t('contestStatus.not_contesting'),
    type === 'certification' &&
      hasFailedReinspection(candidate) &&
      t('exportPreview.letter.failedReinspection'),
  ]);
  return (
    <>
      <ListRow
        role="checkbox"
        aria-checked={isIncluded}
        title={formatItemLabel(citation, t)}
        subtitle={subtitle}
        trailing={
          isIncluded ? <CircleCheck color={palette.primary} /> : <Circle color={palette.inputBorder} />
        }
        onPress={() => onChange(toggleItem(selection, candidate))}
      />
      {type === 'contest' && isIncluded && (
        <View style={styles.grounds}>
          <ChoiceChips
            choices={CONTEST_SCOPES.map((value) => ({ value, label: t(`contestScope.${value}`) }))}
            selectedValues={grounds}
            onPress={(ground) => onChange(toggleGround(selection, candidate, ground))}
          />
        </View>
      )}
    </>
  );
}

/** Selects the items of a letter, and the grounds of each item of a notice. Changes apply at once. */
export function ItemSheet({ candidates, onClose, ...selectionProps }: ItemSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('exportPreview.letter.chooseItems')} onClose={onClose}>
      <FlatList
        data={candidates}
        keyExtractor={({ citation }) => citation.id}
        ListHeaderComponent={
          <AppText variant="secondary" style={styles.hint}>
            {t(`exportPreview.letter.sheetHint.${selectionProps.type}`)}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === candidates.length - 1}>
            <CandidateRow candidate={item} {...selectionProps} />
          </GroupedCell>
        )}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  grounds: { paddingLeft: spacing.md, paddingBottom: spacing.md },
});
