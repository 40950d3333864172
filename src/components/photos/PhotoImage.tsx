import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../domain/photos';
import { usePalette } from '../../theme/palette';
import { navy, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import type { PhotoFile } from './usePhotoFile';

interface PhotoImageProps {
  file: PhotoFile;
  /** A `thumbnail` is cropped to its parent. A `full` image is shown whole, on navy. */
  variant: 'thumbnail' | 'full';
  onLoad?: (size: Size) => void;
}

function MissingPhoto({ variant }: Pick<PhotoImageProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isFull = variant === 'full';
  const color = isFull ? navy.textSecondary : palette.tones.neutral.foreground;
  return (
    <View style={[styles.missing, isFull && styles.missingFull]}>
      <ImageOff size={isFull ? 48 : 22} color={color} />
      <AppText
        variant={isFull ? 'body' : 'caption'}
        color={color}
        maxFontSizeMultiplier={isFull ? 2 : 1.3}
        style={styles.missingText}
      >
        {t(isFull ? 'photos.missingDetail' : 'photos.missing')}
      </AppText>
    </View>
  );
}

/** Fills its parent with a stored photo, or with a placeholder when the file is missing or cannot be decoded. */
export function PhotoImage({ file, variant, onLoad }: PhotoImageProps): ReactElement {
  const { uri, markFailed } = file;
  if (uri === null) return <MissingPhoto variant={variant} />;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentFit={variant === 'full' ? 'contain' : 'cover'}
      // The full image keeps all its pixels for zooming.
      allowDownscaling={variant === 'thumbnail'}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      onLoad={({ source }) => onLoad?.(source)}
      onError={markFailed}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.xs },
  missingFull: { gap: spacing.lg, padding: spacing.xxxl },
  missingText: { textAlign: 'center' },
});
