import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/form/TextField';
import { Touchable } from '../../../components/Touchable';
import { MAX_LENGTHS } from '../../../domain/model';
import { findStandardArticle, type ReferenceArticle } from '../../../domain/reference';
import { suggestStandards } from '../../../domain/referenceSearch';
import { normalizeStandardSection } from '../../../domain/standardSection';
import { joinDetails } from '../../../domain/text';
import { createStyleHook, usePalette } from '../../../theme/palette';
import { spacing } from '../../../theme/tokens';
import type { CitationFormProps } from './citationFormTypes';

const MAX_SUGGESTION_COUNT = 3;

/** Adds the subpart unless the title already names it, since many titles are as generic as "Training". */
function formatHeading({ title, subtitle }: ReferenceArticle): string {
  return joinDetails([title, !title.toLowerCase().includes(subtitle?.toLowerCase() ?? '') && subtitle]);
}

/** Free text. Suggestions show while it is typed, until it names a known section with a paragraph. */
export function StandardSectionField({ form }: CitationFormProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const text = useWatch({ control: form.control, name: 'standardSection' });
  const article = findStandardArticle(text);
  const isComplete = article !== undefined && text.includes('(');
  const suggestions = isTyping && !isComplete ? suggestStandards(text).slice(0, MAX_SUGGESTION_COUNT) : [];

  function selectSuggestion({ section }: ReferenceArticle): void {
    form.setValue('standardSection', section ?? text, { shouldValidate: true });
    setIsTyping(false);
  }

  return (
    <TextField
      control={form.control}
      name="standardSection"
      label={t('citations.editor.standardSection')}
      placeholder={t('citations.editor.standardSectionPlaceholder')}
      hint={article && suggestions.length === 0 ? formatHeading(article) : undefined}
      maxLength={MAX_LENGTHS.standardSection}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      transformText={normalizeStandardSection}
      onTextChange={() => setIsTyping(true)}
      onNext={() => form.setFocus('proposedPenalty')}
      accessory={<Search size={18} color={palette.textSecondary} />}
    >
      {suggestions.length > 0 && (
        <View>
          {suggestions.map((suggestion) => (
            <Touchable
              key={suggestion.id}
              label={`${suggestion.section} ${formatHeading(suggestion)}`}
              onPress={() => selectSuggestion(suggestion)}
              style={styles.suggestion}
            >
              <AppText variant="control">{suggestion.section}</AppText>
              <AppText variant="secondary" numberOfLines={2} style={styles.heading}>
                {formatHeading(suggestion)}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </TextField>
  );
}

const useStyles = createStyleHook((palette) => ({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  heading: { flex: 1 },
}));
