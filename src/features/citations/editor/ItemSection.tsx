import { type ReactElement, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { FieldRow, FormSection } from '../../../components/form/FormSection';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { proposeItemNumber } from '../../../domain/inspection';
import { type CitationRecord, CLASSIFICATIONS, MAX_LENGTHS } from '../../../domain/model';
import { normalizePrintedNumber } from '../../../domain/text';
import type { CitationFormProps } from './citationFormTypes';
import { StandardSectionField } from './StandardSectionField';

interface ItemSectionProps extends CitationFormProps {
  isNew: boolean;
  /** The items of the inspection that a further item joins; empty otherwise. */
  precedingItems: readonly CitationRecord[];
}

function AbatementDateFields({ form: { control } }: CitationFormProps): ReactElement {
  const { t } = useTranslation();
  const isCorrected = useWatch({ control, name: 'correctedDuringInspection' });
  return (
    <>
      {!isCorrected && (
        <DateField
          isOptional
          control={control}
          name="abatementDueOn"
          label={t('citations.editor.abatementDueOn')}
          hint={t('citations.editor.abatementDueOnHint')}
        />
      )}
      <SwitchField
        control={control}
        name="correctedDuringInspection"
        label={t('citations.editor.correctedDuringInspection')}
      />
    </>
  );
}

export function ItemSection({ form, isNew, precedingItems }: ItemSectionProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const isItemNumberTyped = useRef(false);

  function updateProposedItemNumber(citationNo: string): void {
    if (precedingItems.length === 0 || isItemNumberTyped.current) return;
    form.setValue('itemNo', proposeItemNumber(precedingItems, normalizePrintedNumber(citationNo) || null));
  }

  return (
    <FormSection title={t('citations.editor.citedSection')}>
      <FieldRow>
        <TextField
          control={control}
          name="citationNo"
          label={t('citations.editor.citationNo')}
          placeholder={t('common.optional')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          onTextChange={updateProposedItemNumber}
          onNext={() => form.setFocus('itemNo')}
        />
        <TextField
          control={control}
          name="itemNo"
          label={t('citations.editor.itemNo')}
          placeholder={t('common.optional')}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          onTextChange={() => (isItemNumberTyped.current = true)}
          onNext={() => form.setFocus('standardSection')}
        />
      </FieldRow>
      <StandardSectionField form={form} />
      <ChoiceField
        control={control}
        name="classification"
        label={t('citations.editor.classification')}
        choices={CLASSIFICATIONS.map((value) => ({ value, label: t(`classification.${value}`) }))}
      />
      <TextField
        control={control}
        name="proposedPenalty"
        label={t('citations.editor.proposedPenalty')}
        placeholder={t('citations.editor.penaltyPlaceholder')}
        keyboardType="decimal-pad"
        onNext={() => form.setFocus('description')}
      />
      <TextField
        isOptional
        multiline
        control={control}
        name="description"
        label={t('citations.editor.description')}
        placeholder={t('citations.editor.descriptionPlaceholder')}
        maxLength={MAX_LENGTHS.description}
      />
      {isNew && <AbatementDateFields form={form} />}
    </FormSection>
  );
}
