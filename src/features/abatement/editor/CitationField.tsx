import type { TFunction } from 'i18next';
import { type ReactElement, useMemo } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../components/form/PickerField';
import type { Option } from '../../../components/OptionSheet';
import { formatMediumDate } from '../../../domain/dateFormat';
import type { AbatementFormValues } from '../../../domain/forms/abatementForm';
import { compareItems, formatItemNumbers } from '../../../domain/inspection';
import { compareDates } from '../../../domain/isoDate';
import type { Citation } from '../../../domain/model';
import { getSite, type Records } from '../../../domain/records';
import { joinDetails } from '../../../domain/text';
import { useRecords } from '../../../hooks/useAppState';

interface CitationFieldProps {
  control: Control<AbatementFormValues>;
  citation: Citation | undefined;
}

function formatCitationDetail(citation: Citation, records: Records, t: TFunction): string {
  return joinDetails([
    getSite(records, citation.siteId).name,
    formatItemNumbers(citation, t) ??
      t('abatement.editor.issuedOn', { date: formatMediumDate(citation.issuedOn) }),
  ]);
}

/** Returns one option per citation, the most recently issued first. */
function listCitationOptions(records: Records, t: TFunction): Option[] {
  return Array.from(records.citationRecords.values(), ({ citation }) => citation)
    .sort((left, right) => compareDates(right.issuedOn, left.issuedOn) || compareItems(left, right))
    .map((citation) => ({
      value: citation.id,
      label: citation.standardSection,
      detail: formatCitationDetail(citation, records, t),
    }));
}

export function CitationField({ control, citation }: CitationFieldProps): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const options = useMemo(() => listCitationOptions(records, t), [records, t]);
  return (
    <PickerField
      control={control}
      name="citationId"
      label={t('abatement.editor.citation')}
      placeholder={t('abatement.editor.citationPlaceholder')}
      hint={citation && formatCitationDetail(citation, records, t)}
      options={options}
    />
  );
}
