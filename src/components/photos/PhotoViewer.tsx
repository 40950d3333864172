import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatPhotoTime, type PhotoContent, type Size } from '../../domain/photos';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { navy, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { Touchable } from '../Touchable';
import { PhotoOverlay } from './PhotoOverlay';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photos: readonly PhotoContent[];
  initialIndex: number;
  onEditCaption: (photo: PhotoContent) => void;
  onDelete: (photo: PhotoContent) => void;
  onClose: () => void;
}

/** Fixed, so that the photo does not move when the next caption is longer. */
const CAPTION_HEIGHT = 112;

function CaptionButton({ caption, onPress }: { caption: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasCaption = caption !== '';
  const color = hasCaption ? navy.text : navy.ring.normal;
  return (
    <Touchable
      label={hasCaption ? t('photos.viewer.editCaption', { caption }) : t('photos.viewer.addCaption')}
      onPress={onPress}
      style={styles.captionButton}
    >
      <AppText variant="bodyStrong" color={color} style={styles.caption}>
        {hasCaption ? caption : t('photos.viewer.addCaption')}
      </AppText>
      <View>
        <Pencil size={16} color={navy.ring.normal} />
      </View>
    </Touchable>
  );
}

/** Shows one photo at a time, full screen. A swipe or the arrow buttons change the photo. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement | null {
  const { photos, initialIndex, onEditCaption, onDelete, onClose } = props;
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const pager = useRef<FlatList<PhotoContent>>(null);
  const [pageSize, setPageSize] = useState<Size>();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string>();
  // Deleting the last photo leaves `pageIndex` past the end.
  const index = Math.min(pageIndex, photos.length - 1);
  const photo = photos[index];
  const title = t('photos.position', { number: index + 1, count: photos.length });
  useAnnouncement(photo && title);
  if (photo === undefined) return null;

  function showPhoto(nextIndex: number): void {
    setZoomedPhotoId(undefined);
    setPageIndex(nextIndex);
    pager.current?.scrollToIndex({ index: nextIndex, animated: false });
  }

  return (
    <PhotoOverlay
      title={title}
      closeLabel={t('photos.viewer.close')}
      onClose={onClose}
      action={
        <RoundButton
          variant="onNavy"
          icon={Trash}
          label={t('photos.viewer.delete')}
          onPress={() => onDelete(photo)}
        />
      }
    >
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setPageSize({ width: layout.width, height: layout.height })
        }
        style={styles.pager}
      >
        {pageSize !== undefined && (
          <FlatList
            // A deletion or a new width moves every page, so the list starts again at `index`.
            key={`${photos.length}:${pageSize.width}`}
            ref={pager}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            scrollEnabled={zoomedPhotoId !== photo.id}
            data={photos}
            keyExtractor={({ id }) => id}
            initialScrollIndex={index}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_, itemIndex) => ({
              index: itemIndex,
              length: pageSize.width,
              offset: pageSize.width * itemIndex,
            })}
            onScroll={({ nativeEvent }) =>
              setPageIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / pageSize.width)))
            }
            renderItem={({ item }) => (
              <ZoomablePhoto
                fileName={item.fileName}
                pageSize={pageSize}
                isZoomed={item.id === zoomedPhotoId}
                onZoomChange={(isZoomed) => setZoomedPhotoId(isZoomed ? item.id : undefined)}
              />
            )}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <ScrollView style={styles.captionArea} contentContainerStyle={styles.captionContent}>
        <CaptionButton caption={photo.caption} onPress={() => onEditCaption(photo)} />
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.lg) }]}>
        <View style={styles.arrow}>
          {index > 0 && (
            <RoundButton
              variant="onNavy"
              icon={ChevronLeft}
              label={t('photos.viewer.previous')}
              onPress={() => showPhoto(index - 1)}
            />
          )}
        </View>
        <AppText
          variant="secondary"
          color={navy.textSecondary}
          maxFontSizeMultiplier={1.4}
          style={styles.time}
        >
          {formatPhotoTime(photo, t)}
        </AppText>
        <View style={styles.arrow}>
          {index < photos.length - 1 && (
            <RoundButton
              variant="onNavy"
              icon={ChevronRight}
              label={t('photos.viewer.next')}
              onPress={() => showPhoto(index + 1)}
            />
          )}
        </View>
      </View>
    </PhotoOverlay>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  captionArea: { flexGrow: 0, height: CAPTION_HEIGHT },
  captionContent: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
  captionButton: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  caption: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  arrow: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  time: { flex: 1, textAlign: 'center' },
});
