import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { toMatchKey } from '../domain/text';
import { usePalette } from '../theme/palette';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { GroupedCell } from './SurfaceCard';

export interface Option {
  value: string;
  label: string;
  detail?: string;
}

interface OptionListProps {
  options: readonly Option[];
  selectedValue: string | null;
  onSelect: (value: string) => void;
}

interface OptionSheetProps extends OptionListProps {
  title: string;
  onClose: () => void;
}

const MIN_SEARCHABLE_COUNT = 9;

/** Returns the options that contain `query`, an exact match of a detail, such as a state code, first. */
function filterOptions(options: readonly Option[], query: string): readonly Option[] {
  const key = toMatchKey(query);
  if (key === '') return options;
  const matches = options.filter(({ label, detail = '' }) =>
    `${label} ${detail}`.toLowerCase().includes(key),
  );
  const isExact = ({ detail }: Option): boolean => detail?.toLowerCase() === key;
  return [...matches.filter(isExact), ...matches.filter((option) => !isExact(option))];
}

/**
 * Holds the query inside the sheet's portal. State from outside arrives one commit late, and the native input
 * would be reset to the previous text on each key.
 */
function OptionList({ options, selectedValue, onSelect }: OptionListProps): ReactElement {
  const palette = usePalette();
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_COUNT;
  const matches = filterOptions(options, query);

  return (
    <>
      {isSearchable && <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />}
      <FlatList
        data={matches}
        keyExtractor={({ value }) => value}
        keyboardShouldPersistTaps="handled"
        style={isSearchable && styles.fixedList}
        ListEmptyComponent={
          <AppText color={palette.textSecondary} style={styles.empty}>
            {t('common.noMatches')}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === matches.length - 1}>
            <ListRow
              role="radio"
              aria-checked={item.value === selectedValue}
              title={item.label}
              subtitle={item.detail}
              trailing={item.value === selectedValue && <Check size={20} color={palette.primary} />}
              onPress={() => onSelect(item.value)}
            />
          </GroupedCell>
        )}
      />
    </>
  );
}

/** A virtualized single-choice list in a bottom sheet, with a search field when it is long. */
export function OptionSheet({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps): ReactElement {
  function selectOption(value: string): void {
    onClose();
    onSelect(value);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <OptionList options={options} selectedValue={selectedValue} onSelect={selectOption} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  /** Keeps the search field in one position while the number of matches changes. */
  fixedList: { height: 440 },
  empty: { padding: spacing.xxl, textAlign: 'center' },
});
