import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IssuerChoiceField } from '../../../components/form/IssuerChoiceField';
import { Notice } from '../../../components/Notice';
import { listChangedDeadlines, listReassignedRecords } from '../../../domain/changes/siteChanges';
import { formatFullDate } from '../../../domain/dateFormat';
import type { SiteFormValues } from '../../../domain/forms/siteForm';
import type { Site } from '../../../domain/model';
import { findStatePlan } from '../../../domain/statePlans';
import { useRecords } from '../../../hooks/useAppState';

interface IssuerQuestionProps {
  control: Control<SiteFormValues, unknown, SiteFormValues>;
  site: Site;
  citationCount: number;
}

/** After a change of state, asks who issued the site's citations and shows the effect on their deadlines. */
export function IssuerQuestion({ control, site, citationCount }: IssuerQuestionProps): ReactElement | null {
  const { t } = useTranslation();
  const records = useRecords();
  const [stateCode, issuer] = useWatch({ control, name: ['stateCode', 'issuingAuthority'] });
  if (stateCode === site.stateCode) return null;

  const plan = findStatePlan(stateCode);
  const reassignedRecords = issuer === null ? [] : listReassignedRecords(records, site.id, issuer);
  const deadlines = issuer === null ? [] : listChangedDeadlines(reassignedRecords, issuer);
  const [earliestDeadline] = deadlines;
  return (
    <>
      {plan !== undefined && (
        <IssuerChoiceField
          control={control}
          name="issuingAuthority"
          label={t('settings.sites.issuer', { count: citationCount })}
          plan={plan}
        />
      )}
      {plan === undefined && reassignedRecords.length > 0 && (
        <Notice>{t('settings.sites.becomesFederal')}</Notice>
      )}
      {earliestDeadline !== undefined && (
        <Notice tone="warning">
          {t('settings.sites.deadlineChange', {
            count: deadlines.length,
            date: formatFullDate(earliestDeadline),
          })}
        </Notice>
      )}
    </>
  );
}
