import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { MessagePanel } from '../../../components/MessagePanel';
import { Screen, useContentPadding } from '../../../components/Screen';
import { GroupedCell } from '../../../components/SurfaceCard';
import { StackTitleBar } from '../../../components/TitleBar';
import type { Site } from '../../../domain/model';
import { countSiteCitations } from '../../../domain/sites';
import { findStateName } from '../../../domain/statePlans';
import { joinDetails } from '../../../domain/text';
import { useRecords } from '../../../hooks/useAppState';
import { spacing } from '../../../theme/tokens';
import { Footnote } from '../Footnote';

function SiteRow({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const count = countSiteCitations(useRecords(), site.id);
  return (
    <ListRow
      icon={MapPin}
      tone={count === 0 ? 'neutral' : 'success'}
      title={site.name}
      subtitle={joinDetails([
        findStateName(site.stateCode) ?? t('settings.sites.noState'),
        count === 0 ? t('settings.sites.noCitations') : t('settings.sites.citationCount', { count }),
      ])}
      onPress={() => router.navigate(`/settings/sites/${site.id}`)}
    />
  );
}

export function SiteListScreen(): ReactElement {
  const { t } = useTranslation();
  const padding = useContentPadding(false);
  const sites = [...useRecords().sites].sort((left, right) => left.name.localeCompare(right.name));
  return (
    <Screen titleBar={<StackTitleBar title={t('settings.sites.title')} />}>
      <FlatList
        data={sites}
        keyExtractor={({ id }) => id}
        contentContainerStyle={padding}
        ListEmptyComponent={
          <MessagePanel
            icon={MapPin}
            title={t('settings.sites.emptyTitle')}
            message={t('settings.sites.emptyMessage')}
          >
            <Button icon={Plus} label={t('citations.add')} onPress={() => router.navigate('/citation/new')} />
          </MessagePanel>
        }
        ListFooterComponent={sites.length > 0 ? <Footnote>{t('settings.sites.listNote')}</Footnote> : null}
        ListFooterComponentStyle={styles.footer}
        renderItem={({ item, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === sites.length - 1}>
            <SiteRow site={item} />
          </GroupedCell>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
