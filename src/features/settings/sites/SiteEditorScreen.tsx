import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../../components/form/FormScreen';
import { FormSection } from '../../../components/form/FormSection';
import { PickerField, STATE_OPTIONS } from '../../../components/form/PickerField';
import { TextField } from '../../../components/form/TextField';
import { ListRow } from '../../../components/ListRow';
import { NotFoundScreen } from '../../../components/NotFoundScreen';
import { RowGroup } from '../../../components/SurfaceCard';
import { buildSiteDeletion, buildSiteSave } from '../../../domain/changes/siteChanges';
import { FEDERAL } from '../../../domain/contestDeadline';
import { getDefaultIssuer } from '../../../domain/forms/citationForm';
import { createSiteFormSchema, toSiteFormValues } from '../../../domain/forms/siteForm';
import { MAX_LENGTHS, type Site } from '../../../domain/model';
import { countSiteCitations } from '../../../domain/sites';
import { goBack } from '../../../hooks/navigation';
import { useAppState, useRecords } from '../../../hooks/useAppState';
import { useEditor } from '../../../hooks/useEditor';
import { useFeedback } from '../../../hooks/useFeedback';
import { Footnote } from '../Footnote';
import { IssuerQuestion } from './IssuerQuestion';

function SiteEditor({ site }: { site: Site }): ReactElement {
  const { persistence } = useAppState();
  const { askConfirmation, showToast } = useFeedback();
  const { t } = useTranslation();
  const records = useRecords();
  const citationCount = countSiteCitations(records, site.id);
  const otherSites = records.sites.filter(({ id }) => id !== site.id);
  const route = `/settings/sites/${site.id}`;
  const editor = useEditor({
    schema: createSiteFormSchema(otherSites, t),
    initialValues: toSiteFormValues(site),
    draft: { route, kind: 'site', citationId: null },
  });
  const { control, setValue } = editor.form;

  function resetIssuer(stateCode: string | null): void {
    const isIssuerAsked = citationCount > 0 && stateCode !== site.stateCode;
    setValue('issuingAuthority', isIssuerAsked ? getDefaultIssuer(stateCode) : FEDERAL);
  }

  function exitWithToast(text: string): void {
    goBack();
    showToast({ kind: 'success', text });
  }

  function saveSite(): void {
    editor.submit((values) => ({
      write: () =>
        persistence.commitChange((latest, context) => buildSiteSave(latest, site.id, values, context), route),
      exit: () => exitWithToast(t('common.saved')),
    }));
  }

  async function deleteSite(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('settings.sites.confirmDeleteTitle'),
      message: t('settings.sites.confirmDeleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await editor.submitDeletion({
      write: () => persistence.commitChange((latest) => buildSiteDeletion(latest, site.id), route),
      exit: () => exitWithToast(t('settings.sites.deleted')),
    });
  }

  return (
    <FormScreen title={t('settings.sites.editTitle')} editor={editor} onSave={saveSite}>
      <FormSection>
        <TextField
          control={control}
          name="name"
          label={t('settings.sites.name')}
          maxLength={MAX_LENGTHS.siteName}
          autoCapitalize="words"
        />
        <PickerField
          control={control}
          name="stateCode"
          label={t('citations.editor.state')}
          placeholder={t('citations.editor.statePlaceholder')}
          hint={t('citations.editor.stateHint')}
          options={STATE_OPTIONS}
          onValueChange={resetIssuer}
        />
        {citationCount > 0 && <IssuerQuestion control={control} site={site} citationCount={citationCount} />}
      </FormSection>
      <FormSection title={t('settings.sites.addresses')}>
        <TextField
          control={control}
          name="address"
          label={t('settings.sites.address')}
          maxLength={MAX_LENGTHS.address}
          autoCapitalize="words"
          multiline
          isOptional
        />
        <TextField
          control={control}
          name="areaOfficeAddress"
          label={t('settings.sites.areaOfficeAddress')}
          hint={t('settings.sites.areaOfficeHint')}
          maxLength={MAX_LENGTHS.address}
          autoCapitalize="words"
          multiline
          isOptional
        />
      </FormSection>
      {citationCount > 0 ? (
        <Footnote>{t('settings.sites.inUse')}</Footnote>
      ) : (
        <RowGroup>
          <ListRow
            icon={Trash}
            isDestructive
            title={t('settings.sites.delete')}
            onPress={() => void deleteSite()}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}

export function SiteEditorScreen(): ReactElement {
  const { id: siteId } = useLocalSearchParams<{ id: string }>();
  const { sites } = useRecords();
  // The first value is kept, because the screen stays mounted during its exit after a deletion.
  const [site] = useState(() => sites.find(({ id }) => id === siteId));
  return site === undefined ? <NotFoundScreen subject="record" /> : <SiteEditor site={site} />;
}
