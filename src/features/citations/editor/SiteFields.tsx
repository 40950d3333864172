import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IssuerChoiceField } from '../../../components/form/IssuerChoiceField';
import { PickerField, STATE_OPTIONS } from '../../../components/form/PickerField';
import { TextField } from '../../../components/form/TextField';
import { OptionSheet } from '../../../components/OptionSheet';
import { RoundButton } from '../../../components/RoundButton';
import { type CitationFormValues, getDefaultIssuer } from '../../../domain/forms/citationForm';
import { MAX_LENGTHS } from '../../../domain/model';
import { isFeatureAllowed } from '../../../domain/planLimits';
import { findSiteByName } from '../../../domain/sites';
import { findStateName, findStatePlan } from '../../../domain/statePlans';
import { useEntitlement, useRecords } from '../../../hooks/useAppState';
import type { CitationFormProps } from './citationFormTypes';

type Jurisdiction = Pick<
  CitationFormValues,
  'siteStateCode' | 'issuingAuthority' | 'contestDeadlineOverride'
>;

function IssuerField({
  form,
  stateCode,
}: CitationFormProps & { stateCode: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const issuer = useWatch({ control: form.control, name: 'issuingAuthority' });
  const plan = findStatePlan(issuer) ?? findStatePlan(stateCode);
  if (plan === undefined) return null;
  return (
    <IssuerChoiceField
      control={form.control}
      name="issuingAuthority"
      label={t('citations.editor.issuer')}
      plan={plan}
      onChoiceChange={() => form.setValue('contestDeadlineOverride', null)}
    />
  );
}

/** The site, its state while that is unknown, and the issuer where the state has a plan. */
export function SiteFields({ form }: CitationFormProps): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const entitlement = useEntitlement();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control } = form;
  const [id, siteName, siteStateCode] = useWatch({ control, name: ['id', 'siteName', 'siteStateCode'] });
  /** What was entered for a new site, kept while its partly typed name equals the name of an existing site. */
  const newSiteJurisdiction = useRef<Jurisdiction>(null);
  const site = findSiteByName(records.sites, siteName);
  const needsPro =
    site === undefined &&
    siteName.trim() !== '' &&
    !isFeatureAllowed('sites', { entitlement, records, movedCitationIds: [id] });
  const isPlanAddedToOtherCitations =
    site?.stateCode === null &&
    getDefaultIssuer(siteStateCode) === null &&
    [...records.citationRecords.values()].some(
      ({ citation }) => citation.siteId === site.id && citation.id !== id,
    );

  function resetIssuer(stateCode: string | null): void {
    form.setValue('issuingAuthority', getDefaultIssuer(stateCode), {
      shouldValidate: form.formState.isSubmitted,
    });
    form.setValue('contestDeadlineOverride', null);
  }

  function restoreNewSiteJurisdiction(): void {
    const jurisdiction = newSiteJurisdiction.current;
    if (jurisdiction === null) return;
    newSiteJurisdiction.current = null;
    form.setValue('siteStateCode', jurisdiction.siteStateCode);
    form.setValue('issuingAuthority', jurisdiction.issuingAuthority);
    form.setValue('contestDeadlineOverride', jurisdiction.contestDeadlineOverride);
  }

  function updateJurisdiction(name: string): void {
    const nextSite = findSiteByName(records.sites, name);
    if (nextSite === site) return;
    if (nextSite === undefined) return restoreNewSiteJurisdiction();
    if (site === undefined) newSiteJurisdiction.current = { ...form.getValues() };
    if (nextSite.stateCode === siteStateCode) return;
    form.setValue('siteStateCode', nextSite.stateCode);
    resetIssuer(nextSite.stateCode);
  }

  function selectSite(name: string): void {
    form.setValue('siteName', name, { shouldValidate: true });
    updateJurisdiction(name);
    newSiteJurisdiction.current = null;
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <TextField
        control={control}
        name="siteName"
        label={t('citations.editor.site')}
        placeholder={t('citations.editor.sitePlaceholder')}
        hint={needsPro ? t('citations.editor.secondSiteHint') : undefined}
        maxLength={MAX_LENGTHS.siteName}
        autoCapitalize="words"
        autoCorrect={false}
        onTextChange={updateJurisdiction}
        onNext={() => form.setFocus('inspectionNo')}
        accessory={
          records.sites.length > 0 && (
            <RoundButton
              variant="plain"
              icon={ChevronDown}
              label={t('citations.editor.pickSite')}
              onPress={openSheet}
            />
          )
        }
      />
      {!site?.stateCode && (
        <PickerField
          isOptional
          control={control}
          name="siteStateCode"
          label={t('citations.editor.state')}
          placeholder={t('citations.editor.statePlaceholder')}
          hint={t(
            isPlanAddedToOtherCitations ? 'citations.editor.stateAddedHint' : 'citations.editor.stateHint',
          )}
          options={STATE_OPTIONS}
          onValueChange={resetIssuer}
        />
      )}
      <IssuerField form={form} stateCode={site?.stateCode ?? siteStateCode} />
      {isSheetOpen && (
        <OptionSheet
          title={t('citations.editor.site')}
          options={records.sites.map(({ name, stateCode }) => ({
            value: name,
            label: name,
            detail: findStateName(stateCode),
          }))}
          selectedValue={site?.name ?? null}
          onSelect={selectSite}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
