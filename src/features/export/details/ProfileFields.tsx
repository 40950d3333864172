import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import type { LetterDetails } from '../../../domain/forms/letterDetailsForm';
import { MAX_LENGTHS } from '../../../domain/model';

export function ProfileFields({ form }: { form: UseFormReturn<LetterDetails> }): ReactElement {
  const { t } = useTranslation();
  const lineProps = { control: form.control, maxLength: MAX_LENGTHS.profileField, autoCorrect: false };
  return (
    <>
      <FormSection title={t('exportPreview.details.business')}>
        <TextField
          {...lineProps}
          name="businessName"
          label={t('exportPreview.details.businessName')}
          autoCapitalize="words"
          autoComplete="organization"
          onNext={() => form.setFocus('address')}
        />
        <TextField
          control={form.control}
          name="address"
          label={t('exportPreview.details.address')}
          maxLength={MAX_LENGTHS.address}
          autoCapitalize="words"
          multiline
        />
        <TextField
          {...lineProps}
          name="phone"
          label={t('exportPreview.details.phone')}
          keyboardType="phone-pad"
          autoComplete="tel"
          onNext={() => form.setFocus('signerName')}
        />
      </FormSection>
      <FormSection title={t('exportPreview.details.signer')}>
        <TextField
          {...lineProps}
          name="signerName"
          label={t('exportPreview.details.signerName')}
          autoCapitalize="words"
          autoComplete="name"
          onNext={() => form.setFocus('signerTitle')}
        />
        <TextField
          {...lineProps}
          name="signerTitle"
          label={t('exportPreview.details.signerTitle')}
          autoCapitalize="words"
          autoComplete="organization-title"
        />
      </FormSection>
    </>
  );
}
