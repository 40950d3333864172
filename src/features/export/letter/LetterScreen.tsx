import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PenLine from 'lucide-react-native/icons/pen-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/SurfaceCard';
import { SwitchRow } from '../../../components/SwitchRow';
import { countFillInMarkers } from '../../../documents/content';
import { buildLetter } from '../../../documents/letters/buildLetter';
import { type LetterType, parseLetterType } from '../../../documents/letters/letterInput';
import { getRecipientAddressField } from '../../../documents/letters/recipient';
import {
  DEFAULT_SELECTION,
  type LetterSelection,
  listCandidates,
} from '../../../documents/letters/selection';
import { useRecordState, useToday } from '../../../hooks/useAppState';
import { useFeedback } from '../../../hooks/useFeedback';
import { getLetterDetailsRoute } from '../details/detailsRoute';
import { ExportRoute, type ExportSubject } from '../ExportRoute';
import { ExportFrame } from '../preview/ExportFrame';
import { ItemSheet } from './ItemSheet';
import { listLetterNotices } from './letterNotices';
import { LetterTypeSelector } from './LetterTypeSelector';
import { NoItemsPanel } from './NoItemsPanel';
import { formatOmissions } from './omissions';
import { SimilarItemsNotice } from './SimilarItemsNotice';

function LetterExport({ citation, group }: ExportSubject): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const today = useToday();
  const profile = useRecordState((state) => state.settings.employerProfile);
  const [type, setType] = useState(parseLetterType(useLocalSearchParams<{ type?: string }>().type));
  // Each type has its own selection, so that an item dropped from a conference request stays in the notice.
  const [selections, setSelections] = useState<Partial<Record<LetterType, LetterSelection>>>({});
  const [includesObjections, setIncludesObjections] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const recipientAddress = group.site[getRecipientAddressField(type, citation.issuingAuthority)];

  const selection = selections[type] ?? DEFAULT_SELECTION;
  const candidates = useMemo(() => listCandidates(type, group.items, selection), [group, selection, type]);
  const items = useMemo(() => candidates.filter(({ isIncluded }) => isIncluded), [candidates]);
  const content = useMemo(() => {
    if (items.length === 0) return null;
    return buildLetter(
      { type, site: group.site, items, profile, recipientAddress, includesObjections, today },
      t,
    );
  }, [group.site, includesObjections, items, profile, recipientAddress, t, today, type]);

  const leftOut = formatOmissions(type, group.items, items, t);
  const markerCount = content === null ? 0 : countFillInMarkers(content);
  const hasObjection = type !== 'certification' && items.some((item) => item.citation.objection !== '');
  const openSheet = (): void => setIsSheetOpen(true);

  async function confirmOmissions(): Promise<boolean> {
    if (type !== 'contest' || leftOut === null) return true;
    return askConfirmation({
      title: t('exportPreview.letter.confirmOmissions.title'),
      message: t('exportPreview.letter.confirmOmissions.message', { leftOut }),
      confirmLabel: t('exportPreview.letter.confirmOmissions.confirm'),
    });
  }

  return (
    <>
      <ExportFrame
        title={t('inspection.letterDraft')}
        content={content}
        emptyPanel={
          <NoItemsPanel
            citationId={citation.id}
            hasCandidates={candidates.length > 0}
            onChooseItems={openSheet}
          />
        }
        confirmShare={confirmOmissions}
        sharedText={t('exportPreview.letter.shared')}
      >
        <LetterTypeSelector selectedType={type} onSelect={setType} />
        {type === 'contest' && <SimilarItemsNotice citation={citation} />}
        {listLetterNotices({ type, items, includesObjections, today }, t).map(({ text, ...notice }) => (
          <Notice key={text} {...notice}>
            {text}
          </Notice>
        ))}
        {content !== null && (
          <RowGroup>
            <ListRow
              icon={leftOut === null ? ListChecks : TriangleAlert}
              tone={leftOut === null ? 'success' : 'warning'}
              title={t('exportPreview.letter.items', {
                includedCount: items.length,
                itemCount: group.items.length,
              })}
              subtitle={leftOut ?? t('exportPreview.letter.nothingLeftOut')}
              onPress={openSheet}
            />
            <ListRow
              icon={markerCount === 0 ? CircleCheck : PenLine}
              tone={markerCount === 0 ? 'success' : 'warning'}
              title={t('exportPreview.details.title')}
              subtitle={
                markerCount === 0
                  ? t('exportPreview.letter.complete')
                  : t('exportPreview.letter.markerCount', { count: markerCount })
              }
              onPress={() => router.navigate(getLetterDetailsRoute(citation.id, type))}
            />
            {hasObjection && (
              <SwitchRow
                title={t('exportPreview.letter.objection')}
                subtitle={t('exportPreview.letter.objectionHint')}
                isOn={includesObjections}
                onChange={setIncludesObjections}
              />
            )}
          </RowGroup>
        )}
      </ExportFrame>
      {isSheetOpen && (
        <ItemSheet
          type={type}
          candidates={candidates}
          selection={selection}
          onChange={(nextSelection) => setSelections({ ...selections, [type]: nextSelection })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function LetterScreen(): ReactElement {
  return <ExportRoute feature="letter" path="/export/letter" component={LetterExport} />;
}
