import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../../components/form/FormScreen';
import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import { parseLetterType } from '../../../documents/letters/letterInput';
import { getRecipient, isSentToAreaOffice } from '../../../documents/letters/recipient';
import { createLetterDetailsSchema, type LetterDetails } from '../../../domain/forms/letterDetailsForm';
import { MAX_LENGTHS } from '../../../domain/model';
import { goBack } from '../../../hooks/navigation';
import { useAppState, useSettings } from '../../../hooks/useAppState';
import { useEditor } from '../../../hooks/useEditor';
import { saveAreaOfficeAddress, saveEmployerProfile } from '../../../state/letterDetails';
import { ExportRoute, type ExportSubject } from '../ExportRoute';
import { useRecipientAddress } from '../letter/useRecipientAddress';
import { MissingNumbers } from './MissingNumbers';
import { ProfileFields } from './ProfileFields';

function LetterDetailsEditor({ citation, group }: ExportSubject): ReactElement {
  const { t } = useTranslation();
  const { persistence, exports: exportState } = useAppState();
  const { employerProfile } = useSettings();
  const type = parseLetterType(useLocalSearchParams<{ type?: string }>().type);
  const { issuingAuthority } = citation;
  const isAreaOffice = isSentToAreaOffice(type, issuingAuthority);
  const recipientAddress = useRecipientAddress(type, { citation, group });
  const editor = useEditor({
    schema: createLetterDetailsSchema(t),
    initialValues: { ...employerProfile, recipientAddress },
  });

  async function writeDetails(values: LetterDetails): Promise<void> {
    await saveEmployerProfile(persistence, values);
    if (isAreaOffice) await saveAreaOfficeAddress(persistence, group.site.id, values.recipientAddress);
    else exportState.forumAddressStore.setState({ [issuingAuthority]: values.recipientAddress });
  }

  function saveDetails(): void {
    editor.submit((values) => ({ write: () => writeDetails(values), exit: goBack }));
  }

  const forumHint = t('exportPreview.details.forumHint', {
    recipient: getRecipient(type, issuingAuthority, t),
  });
  return (
    <FormScreen title={t('exportPreview.details.title')} editor={editor} onSave={saveDetails}>
      <FormSection title={t('exportPreview.details.recipient')}>
        <TextField
          control={editor.form.control}
          name="recipientAddress"
          label={t(
            isAreaOffice ? 'exportPreview.details.areaOfficeAddress' : 'exportPreview.details.forumAddress',
          )}
          hint={isAreaOffice ? t('exportPreview.details.areaOfficeHint') : forumHint}
          maxLength={MAX_LENGTHS.address}
          autoCapitalize="words"
          multiline
        />
      </FormSection>
      <ProfileFields form={editor.form} />
      <MissingNumbers items={group.items} />
    </FormScreen>
  );
}

export function LetterDetailsScreen(): ReactElement {
  return <ExportRoute feature="letter" path="/export/details" component={LetterDetailsEditor} />;
}
