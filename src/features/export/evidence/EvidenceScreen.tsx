import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../../../components/ChoiceChips';
import { RowGroup } from '../../../components/SurfaceCard';
import { SwitchRow } from '../../../components/SwitchRow';
import { buildEvidence } from '../../../documents/evidence/buildEvidence';
import { useRecordState, useToday } from '../../../hooks/useAppState';
import { ExportRoute, type ExportSubject } from '../ExportRoute';
import { ExportFrame } from '../preview/ExportFrame';

const SCOPES = ['item', 'inspection'] as const;

type Scope = (typeof SCOPES)[number];

function EvidenceExport({ citation, group }: ExportSubject): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const profile = useRecordState((state) => state.settings.employerProfile);
  const parameters = useLocalSearchParams<{ scope?: string }>();
  const [scope, setScope] = useState<Scope>(parameters.scope === 'inspection' ? 'inspection' : 'item');
  const [includesPrivateText, setIncludesPrivateText] = useState(true);
  const [includesPhotos, setIncludesPhotos] = useState(true);

  const items = useMemo(
    () => group.items.filter((item) => scope === 'inspection' || item.citation.id === citation.id),
    [citation.id, group, scope],
  );
  const content = useMemo(
    () =>
      buildEvidence({ group: { ...group, items }, profile, includesPrivateText, includesPhotos, today }, t),
    [group, includesPhotos, includesPrivateText, items, profile, t, today],
  );

  return (
    <ExportFrame title={t('inspection.evidencePdf')} content={content} sharedText={t('exportPreview.shared')}>
      {group.items.length > 1 && (
        <ChoiceChips
          isScrollable
          choices={SCOPES.map((value) => ({ value, label: t(`exportPreview.evidence.scope.${value}`) }))}
          selectedValues={[scope]}
          onPress={setScope}
        />
      )}
      <RowGroup>
        <SwitchRow
          title={t('exportPreview.evidence.privateText')}
          isOn={includesPrivateText}
          onChange={setIncludesPrivateText}
        />
        {items.some(({ photos }) => photos.length > 0) && (
          <SwitchRow
            title={t('exportPreview.evidence.photos')}
            isOn={includesPhotos}
            onChange={setIncludesPhotos}
          />
        )}
      </RowGroup>
    </ExportFrame>
  );
}

export function EvidenceScreen(): ReactElement {
  return <ExportRoute feature="evidence" path="/export/evidence" component={EvidenceExport} />;
}
