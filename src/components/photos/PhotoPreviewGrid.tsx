import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhotoContent } from '../../domain/photos';
import { AddPhotoTile, MorePhotosTile, PHOTO_COLUMN_COUNT, PhotoTile, TILE_MARGIN } from './PhotoTiles';

interface PhotoPreviewGridProps {
  photos: readonly PhotoContent[];
  needsPro: boolean;
  onOpenPhoto: (index: number) => void;
  onShowAll: () => void;
  onAdd: () => void;
}

/** Two rows, of which the add tile takes one cell. */
const MAX_PREVIEW_COUNT = 2 * PHOTO_COLUMN_COUNT - 1;

/** The first few photos and the add tile. Its size is bounded, so it can sit inside a scroll view. */
export function PhotoPreviewGrid(props: PhotoPreviewGridProps): ReactElement {
  const { photos, needsPro, onOpenPhoto, onShowAll, onAdd } = props;
  const hasMore = photos.length > MAX_PREVIEW_COUNT;
  return (
    <View style={styles.grid}>
      {photos.slice(0, MAX_PREVIEW_COUNT).map((photo, index) => {
        const tileProps = { photo, index, photoCount: photos.length };
        return hasMore && index === MAX_PREVIEW_COUNT - 1 ? (
          <MorePhotosTile key={photo.id} {...tileProps} onPress={onShowAll} />
        ) : (
          <PhotoTile key={photo.id} {...tileProps} onPress={() => onOpenPhoto(index)} />
        );
      })}
      <AddPhotoTile needsPro={needsPro} onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
});
