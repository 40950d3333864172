import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import { isFinalContestStatus } from '../../../domain/countdown';
import { CONTEST_SCOPES, CONTEST_STATUSES, MAX_LENGTHS } from '../../../domain/model';
import type { CitationFormProps } from './citationFormTypes';

export function ResponseSection({ form: { control } }: CitationFormProps): ReactElement {
  const { t } = useTranslation();
  const status = useWatch({ control, name: 'contestStatus' });
  const stopsReminders = isFinalContestStatus(status);
  return (
    <FormSection title={t('citations.editor.responseSection')}>
      <TextField
        isOptional
        multiline
        control={control}
        name="objection"
        label={t('citations.editor.objection')}
        placeholder={t('citations.editor.objectionPlaceholder')}
        maxLength={MAX_LENGTHS.objection}
      />
      <ChoiceField
        control={control}
        name="contestStatus"
        label={t('citations.editor.contestStatus')}
        hint={stopsReminders ? t('citations.editor.stopsRemindersHint') : undefined}
        choices={CONTEST_STATUSES.map((value) => ({ value, label: t(`contestStatus.${value}`) }))}
      />
      {(status === 'contesting' || status === 'filed') && (
        <ChoiceField
          isOptional
          control={control}
          name="contestScope"
          label={t('citations.editor.contestScope')}
          choices={CONTEST_SCOPES.map((value) => ({ value, label: t(`contestScope.${value}`) }))}
        />
      )}
    </FormSection>
  );
}
