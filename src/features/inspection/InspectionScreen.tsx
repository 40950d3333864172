import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { buildCitationSummary, CitationSummary } from '../../components/CitationSummary';
import { AddItemRow, ExportActionBar } from '../../components/InspectionActions';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { Screen, useContentPadding } from '../../components/Screen';
import { GroupedCell } from '../../components/SurfaceCard';
import { TimelineSection } from '../../components/timeline/TimelineSection';
import { StackTitleBar } from '../../components/TitleBar';
import { Touchable } from '../../components/Touchable';
import { findContestSentDate } from '../../domain/caseEvents';
import { getInspectionGroup, type InspectionGroup, listInspectionItems } from '../../domain/inspection';
import type { Citation } from '../../domain/model';
import { useCitation, useRecords, useToday } from '../../hooks/useAppState';
import { spacing } from '../../theme/tokens';
import { InspectionHeader } from './InspectionHeader';

function ItemRow({
  citation,
  inspection,
}: {
  citation: Citation;
  inspection: InspectionGroup;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const contestSentOn = findContestSentDate(inspection.caseEvents, citation.id);
  const summary = buildCitationSummary({ citation, siteName: inspection.site.name, contestSentOn, today }, t);
  return (
    <Touchable label={summary.label} onPress={() => router.navigate(`/citation/${citation.id}`)}>
      <CitationSummary {...summary} />
    </Touchable>
  );
}

export function InspectionScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const records = useRecords();
  const padding = useContentPadding(true);
  const linkedCitation = useCitation(id);
  /** Still identifies the inspection after the linked item is deleted from a screen above this one. */
  const [initialCitation] = useState(linkedCitation);
  const identity = linkedCitation ?? initialCitation;
  const lastCitation = identity && listInspectionItems(records, identity).at(-1)?.citation;
  if (lastCitation === undefined) return <NotFoundScreen subject="record" />;

  const inspection = getInspectionGroup(records, lastCitation);
  const { items, caseEvents } = inspection;
  return (
    <Screen
      titleBar={<StackTitleBar title={t('inspection.title')} />}
      footer={<ExportActionBar citationId={lastCitation.id} scope="inspection" />}
    >
      <FlatList
        data={items}
        keyExtractor={({ citation }) => citation.id}
        contentContainerStyle={padding}
        ListHeaderComponent={<InspectionHeader inspection={inspection} />}
        renderItem={({ item, index }) => (
          <GroupedCell isFirst={index === 0} isLast={false}>
            <ItemRow citation={item.citation} inspection={inspection} />
          </GroupedCell>
        )}
        ListFooterComponent={
          <View style={styles.footer}>
            <GroupedCell isFirst={false} isLast>
              <AddItemRow templateId={lastCitation.id} />
            </GroupedCell>
            <TimelineSection
              items={items}
              caseEvents={caseEvents}
              newEventRoute={`/event/new?citationId=${lastCitation.id}&scope=inspection`}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
});
