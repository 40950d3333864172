import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../../components/form/FormScreen';
import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import { parseLetterType } from '../../../documents/letters/letterInput';
import { getRecipient, getRecipientAddressField } from '../../../documents/letters/recipient';
import { createLetterDetailsSchema } from '../../../domain/forms/letterDetailsForm';
import { MAX_LENGTHS } from '../../../domain/model';
import { goBack } from '../../../hooks/navigation';
import { useAppState, useSettings } from '../../../hooks/useAppState';
import { useEditor } from '../../../hooks/useEditor';
import { saveLetterDetails } from '../../../state/letterDetails';
import { type ExportSubject, SubjectRoute } from '../ExportRoute';
import { getLetterDetailsRoute } from './detailsRoute';
import { MissingNumbers } from './MissingNumbers';
import { ProfileFields } from './ProfileFields';

function LetterDetailsEditor({ citation, group }: ExportSubject): ReactElement {
  const { t } = useTranslation();
  const { persistence } = useAppState();
  const { employerProfile } = useSettings();
  const type = parseLetterType(useLocalSearchParams<{ type?: string }>().type);
  const { issuingAuthority } = citation;
  const addressField = getRecipientAddressField(type, issuingAuthority);
  const draftRoute = getLetterDetailsRoute(citation.id, type);
  const editor = useEditor({
    schema: createLetterDetailsSchema(t),
    initialValues: { ...employerProfile, recipientAddress: group.site[addressField] },
    draft: { route: draftRoute, kind: 'letter_details', citationId: citation.id },
  });

  function saveDetails(): void {
    editor.submit((values) => ({
      write: () =>
        saveLetterDetails(persistence, values, { siteId: group.site.id, addressField, draftRoute }),
      exit: goBack,
    }));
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
          label={t(`exportPreview.details.${addressField}`)}
          hint={addressField === 'forumAddress' ? forumHint : t('exportPreview.details.areaOfficeHint')}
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

/** It exports nothing, so it is not gated: a draft can still be saved or discarded after Pro lapses. */
export function LetterDetailsScreen(): ReactElement {
  return <SubjectRoute component={LetterDetailsEditor} />;
}
