import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoContent } from '../../domain/photos';
import { createStyleHook, usePalette } from '../../theme/palette';
import { navy, radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { PhotoImage } from './PhotoImage';
import { usePhotoFile } from './usePhotoFile';

export const PHOTO_COLUMN_COUNT = 3;

/** Each tile has this margin, which a grid offsets at its edges. */
export const TILE_MARGIN = spacing.xs;

const MAX_TILE_FONT_SCALE = 1.3;

interface PhotoTileProps {
  photo: PhotoContent;
  index: number;
  photoCount: number;
  onPress: () => void;
}

export function PhotoTile({ photo, index, photoCount, onPress }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const file = usePhotoFile(photo.fileName);
  const position = t('photos.position', { number: index + 1, count: photoCount });
  return (
    <View style={styles.cell}>
      <Touchable
        label={[position, photo.caption, file.uri === null && t('photos.missing')].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.tile}
      >
        <PhotoImage file={file} variant="thumbnail" />
      </Touchable>
    </View>
  );
}

/** Stands for `photo`, which is at `index`, and all the photos after it. */
export function MorePhotosTile({ photo, index, photoCount, onPress }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const file = usePhotoFile(photo.fileName);
  const moreCount = photoCount - index;
  return (
    <View style={styles.cell}>
      <Touchable label={t('photos.showAll', { moreCount, photoCount })} onPress={onPress} style={styles.tile}>
        {file.uri !== null && <PhotoImage file={file} variant="thumbnail" />}
        <View style={styles.scrim} />
        <View style={styles.centered}>
          <AppText variant="heading" color={navy.text} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
            {t('photos.moreCount', { moreCount })}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

export function AddPhotoTile({
  needsPro,
  onPress,
}: {
  needsPro: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  return (
    <View style={styles.cell}>
      <Touchable
        label={t(needsPro ? 'photos.addWithPro' : 'photos.add')}
        onPress={onPress}
        style={styles.addTile}
      >
        <Camera size={22} color={palette.primary} />
        <AppText
          variant="label"
          color={palette.primary}
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          style={styles.addLabel}
        >
          {t('photos.add')}
        </AppText>
        {needsPro && <Tag label={t('common.pro')} tone="success" />}
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  cell: { width: `${Math.floor(10_000 / PHOTO_COLUMN_COUNT) / 100}%`, padding: TILE_MARGIN },
  tile: {
    aspectRatio: 1,
    borderRadius: radius.input,
    backgroundColor: palette.tones.neutral.background,
    overflow: 'hidden',
  },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: navy.gradientStart, opacity: 0.7 },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // No aspect ratio: the tile stretches to the height of its row and grows with large text.
  addTile: {
    flexGrow: 1,
    minHeight: 90,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.primary,
    borderRadius: radius.input,
  },
  addLabel: { textAlign: 'center' },
}));
