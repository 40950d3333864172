import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import type { ProFeature } from '../../domain/planLimits';
import { spacing } from '../../theme/tokens';

const ROWS = [
  { textKey: 'evidence', icon: FileText, features: ['evidence'] },
  { textKey: 'letter', icon: Mail, features: ['letter'] },
  { textKey: 'unlimited', icon: InfinityIcon, features: ['citations', 'sites'] },
  { textKey: 'photos', icon: Camera, features: ['photos'] },
  { textKey: 'widgets', icon: LayoutGrid, features: ['widgets'] },
] as const;

export function FeatureList({ highlightedFeature }: { highlightedFeature?: ProFeature }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {ROWS.map(({ textKey, icon, features }) => (
        <View key={textKey} style={styles.row}>
          <IconTile icon={icon} tone="success" size={30} isRound />
          <AppText
            variant={features.some((feature) => feature === highlightedFeature) ? 'bodyStrong' : 'body'}
            style={styles.text}
          >
            {t(`paywall.features.${textKey}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
