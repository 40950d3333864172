import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../../components/form/FormScreen';
import { Notice } from '../../../components/Notice';
import { createLetterDetailsSchema } from '../../../domain/forms/letterDetailsForm';
import { goBack } from '../../../hooks/navigation';
import { useAppState, useSettings } from '../../../hooks/useAppState';
import { useEditor } from '../../../hooks/useEditor';
import { saveEmployerProfile } from '../../../state/letterDetails';
import { ProfileFields } from './ProfileFields';

const PROFILE_ROUTE = '/settings/profile';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { persistence } = useAppState();
  const { employerProfile } = useSettings();
  const editor = useEditor({
    schema: createLetterDetailsSchema(t),
    initialValues: { ...employerProfile, recipientAddress: '' },
    draft: { route: PROFILE_ROUTE, kind: 'profile', citationId: null },
  });

  function saveProfile(): void {
    editor.submit((values) => ({
      write: () => saveEmployerProfile(persistence, values, PROFILE_ROUTE),
      exit: goBack,
    }));
  }

  return (
    <FormScreen title={t('exportPreview.details.profileTitle')} editor={editor} onSave={saveProfile}>
      <Notice>{t('exportPreview.details.profileHint')}</Notice>
      <ProfileFields form={editor.form} />
    </FormScreen>
  );
}
