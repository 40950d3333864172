import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactElement, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DateField } from '../../../components/form/DateField';
import { FieldRow, FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { RowGroup } from '../../../components/SurfaceCard';
import { TextLink } from '../../../components/TextLink';
import { FEDERAL } from '../../../domain/contestDeadline';
import { formatMediumDate } from '../../../domain/dateFormat';
import type { IsoDate } from '../../../domain/isoDate';
import { MAX_LENGTHS } from '../../../domain/model';
import { joinDetails } from '../../../domain/text';
import type { CitationFormProps } from './citationFormTypes';
import { DeadlinePreview } from './DeadlinePreview';
import { SiteFields } from './SiteFields';

function PacketFields({ form }: CitationFormProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const issuer = useWatch({ control, name: 'issuingAuthority' });

  function handleDateChange(date: IsoDate | null, previousDate: IsoDate | null): void {
    if (date !== previousDate) form.setValue('contestDeadlineOverride', null);
    void form.trigger(form.getValues('issuedOn') === null ? 'receivedOn' : ['issuedOn', 'receivedOn']);
  }

  function handleReceivedChange(date: IsoDate | null, previousDate: IsoDate | null): void {
    form.setValue('isReceivedOnConfirmed', true);
    handleDateChange(date, previousDate);
  }

  return (
    <FormSection title={t('citations.editor.packetSection')}>
      <SiteFields form={form} />
      <View style={styles.dates}>
        <FieldRow>
          <DateField
            isPastOnly
            control={control}
            name="issuedOn"
            label={t('citations.editor.issuedOn')}
            onDateChange={handleDateChange}
          />
          <DateField
            isPastOnly
            control={control}
            name="receivedOn"
            label={t('citations.editor.receivedOn')}
            onDateChange={handleReceivedChange}
          />
        </FieldRow>
        <AppText variant="secondary">{t('citations.editor.receivedOnHint')}</AppText>
        <DeadlinePreview form={form} />
      </View>
      {issuer !== null && issuer !== FEDERAL && (
        <DateField
          isOptional
          control={control}
          name="contestDeadlineOverride"
          label={t('citations.editor.override')}
          hint={t('citations.editor.overrideHint')}
        />
      )}
      <TextField
        isOptional
        control={control}
        name="inspectionNo"
        label={t('citations.editor.inspectionNo')}
        maxLength={MAX_LENGTHS.inspectionNo}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onNext={() => form.setFocus('inspector')}
      />
      <TextField
        isOptional
        control={control}
        name="inspector"
        label={t('citations.editor.inspector')}
        maxLength={MAX_LENGTHS.inspector}
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => form.setFocus('citationNo')}
      />
    </FormSection>
  );
}

/** The fields that the items of an inspection share. With `isCollapsed` they start as a one-line summary. */
export function PacketSection({
  form,
  isCollapsed,
}: CitationFormProps & { isCollapsed: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(!isCollapsed);
  const { errors } = useFormState({ control: form.control, name: ['issuedOn', 'receivedOn'] });
  if (isExpanded || errors.issuedOn || errors.receivedOn) return <PacketFields form={form} />;

  const { siteName, inspectionNo, receivedOn } = form.getValues();
  const details = joinDetails([
    inspectionNo && t('inspection.number', { inspectionNo }),
    receivedOn && t('citations.calendar.receipt', { date: formatMediumDate(receivedOn) }),
  ]);
  const changeLink = (
    <TextLink
      label={t('citations.editor.changeShared')}
      accessibilityLabel={t('citations.editor.changeSharedLabel')}
      onPress={() => setIsExpanded(true)}
    />
  );
  return (
    <Section title={t('citations.editor.packetSection')}>
      <RowGroup>
        <ListRow icon={ClipboardList} tone="info" title={siteName} subtitle={details} trailing={changeLink} />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  dates: { gap: 10 },
});
