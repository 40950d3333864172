import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AbatementRowContent, openAbatementEditor } from '../../../components/AbatementRow';
import {
  type AbatementSummary,
  formatSpokenSummary,
  summarizeAbatement,
} from '../../../components/abatementSummary';
import { GroupedCell } from '../../../components/SurfaceCard';
import { SwipeRow } from '../../../components/SwipeRow';
import { Touchable } from '../../../components/Touchable';
import { formatShortDate } from '../../../domain/dateFormat';
import type { IsoDate } from '../../../domain/isoDate';
import type { Abatement, Citation } from '../../../domain/model';
import { parseSectionNumber } from '../../../domain/standardSection';
import { joinDetails } from '../../../domain/text';
import { useToday } from '../../../hooks/useAppState';

interface AbatementCellProps {
  abatement: Abatement;
  citation: Citation;
  siteName: string;
  isFirst: boolean;
  isLast: boolean;
  onMarkDone: (abatementId: string) => Promise<void>;
}

/** This list mixes citations, so each row names its own, and an open item shows its due date in the tag. */
function summarizeForList(
  { abatement, citation, siteName }: AbatementCellProps,
  today: IsoDate,
  t: TFunction,
): AbatementSummary {
  const summary = summarizeAbatement(abatement, citation, today, t);
  const section = parseSectionNumber(citation.standardSection) ?? citation.standardSection;
  if (summary.group === 'done') return { ...summary, subtitle: joinDetails([summary.subtitle, section]) };

  const { dueOn, isSuspended } = abatement;
  const isDistant = summary.group === 'open' && !isSuspended && dueOn !== null;
  return {
    ...summary,
    subtitle: joinDetails([siteName, section]),
    tags: isDistant ? [{ label: formatShortDate(dueOn, today) }, ...summary.tags.slice(1)] : summary.tags,
    // The certification follows the correction, so it is listed once the item is done.
    note: citation.outcome === 'withdrawn' ? summary.note : null,
  };
}

export const AbatementCell = memo(function AbatementCell(props: AbatementCellProps): ReactElement {
  const { abatement, isFirst, isLast, onMarkDone } = props;
  const { t } = useTranslation();
  const summary = summarizeForList(props, useToday(), t);
  const rowProps = {
    label: formatSpokenSummary(summary),
    onPress: () => openAbatementEditor(abatement.id),
    children: <AbatementRowContent summary={summary} />,
  };
  return (
    <GroupedCell isFirst={isFirst} isLast={isLast}>
      {summary.group === 'done' ? (
        <Touchable {...rowProps} />
      ) : (
        <SwipeRow
          {...rowProps}
          actions={[
            {
              label: t('abatement.markDone'),
              icon: Check,
              tone: 'success',
              onPress: () => void onMarkDone(abatement.id),
            },
          ]}
        />
      )}
    </GroupedCell>
  );
});
