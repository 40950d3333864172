import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isDeadlineEstimated, isDeadlineOpen } from '../domain/countdown';
import { formatShortDate } from '../domain/dateFormat';
import type { InspectionGroup } from '../domain/inspection';
import type { Citation } from '../domain/model';
import { findStateName } from '../domain/statePlans';
import { useToday } from '../hooks/useAppState';
import { Notice } from './Notice';

/** What the user must know about the deadline of `citation`: a mismatch, an estimate, or a clock that still runs. */
export function DeadlineNotices({
  citation,
  inspection,
}: {
  citation: Citation;
  inspection: InspectionGroup;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const deadlines = new Set(
    inspection.items.map(({ citation: { receivedOn, contestDeadline } }) =>
      t('inspection.mismatchEntry', {
        receivedOn: formatShortDate(receivedOn, today),
        deadline: formatShortDate(contestDeadline, today),
      }),
    ),
  );
  const hasConference =
    citation.contestStatus === 'informal_conference' ||
    inspection.caseEvents.some(
      ({ type, citationIds }) => type === 'informal_conference' && citationIds.includes(citation.id),
    );
  const isOpen = isDeadlineOpen(citation, today);

  return (
    <>
      {deadlines.size > 1 && (
        <Notice tone="warning" title={t('inspection.mismatchTitle')}>
          {t('inspection.mismatch', { dates: [...deadlines].join('; ') })}
        </Notice>
      )}
      {isDeadlineEstimated(citation) && (
        <Notice
          action={{
            label: t('citations.detail.enterPrintedDate'),
            onPress: () => router.navigate(`/citation/${citation.id}/edit`),
          }}
        >
          {t('citations.detail.estimateNotice', {
            state: findStateName(citation.issuingAuthority) ?? citation.issuingAuthority,
          })}
        </Notice>
      )}
      {isOpen && hasConference && <Notice>{t('citations.detail.conferenceNotice')}</Notice>}
      {isOpen && !hasConference && citation.contestStatus === 'contesting' && (
        <Notice>{t('citations.detail.onlyWrittenNotice')}</Notice>
      )}
    </>
  );
}
