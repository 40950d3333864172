import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PhotoContent } from '../../domain/photos';
import { spacing } from '../../theme/tokens';
import { PhotoOverlay } from './PhotoOverlay';
import { PHOTO_COLUMN_COUNT, PhotoTile, TILE_MARGIN } from './PhotoTiles';

interface PhotoGalleryProps {
  photos: readonly PhotoContent[];
  onOpenPhoto: (index: number) => void;
  onClose: () => void;
}

/** Every photo of a record in a virtualized grid. */
export function PhotoGallery({ photos, onOpenPhoto, onClose }: PhotoGalleryProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <PhotoOverlay
      title={t('photos.count', { count: photos.length })}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      <FlatList
        data={photos}
        keyExtractor={({ id }) => id}
        numColumns={PHOTO_COLUMN_COUNT}
        initialNumToRender={7}
        maxToRenderPerBatch={3}
        windowSize={5}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        renderItem={({ item, index }) => (
          <PhotoTile
            photo={item}
            index={index}
            photoCount={photos.length}
            onPress={() => onOpenPhoto(index)}
          />
        )}
      />
    </PhotoOverlay>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - TILE_MARGIN },
});
