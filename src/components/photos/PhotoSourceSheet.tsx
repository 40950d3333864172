import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { PhotoSource } from '../../domain/photos';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { ListRow } from '../ListRow';
import { RowGroup } from '../SurfaceCard';

interface PhotoSourceSheetProps {
  onSelect: (source: PhotoSource) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({ onSelect, onClose }: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectSource(source: PhotoSource): void {
    onClose();
    onSelect(source);
  }

  return (
    <BottomSheet title={t('photos.source.title')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <RowGroup>
          <ListRow
            icon={Camera}
            tone="success"
            title={t('photos.source.camera')}
            onPress={() => selectSource('camera')}
          />
          <ListRow
            icon={Images}
            tone="info"
            title={t('photos.source.library')}
            onPress={() => selectSource('library')}
          />
        </RowGroup>
        <AppText variant="secondary" style={styles.note}>
          {t('photos.source.note')}
        </AppText>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  note: { paddingHorizontal: spacing.xs },
});
