import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePalette } from '../theme/palette';
import { radius, type Tone } from '../theme/tokens';

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon: Icon, tone, size = 40, isRound = false }: IconTileProps): ReactElement {
  const { background, foreground } = usePalette().tones[tone];
  const borderRadius = isRound ? radius.full : radius.input;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: background }]}
    >
      <Icon size={Math.max(14, size / 2)} color={foreground} />
    </View>
  );
}

const MAX_ROW_ICON_FONT_SCALE = 1.5;

/** The decorative tile at the start of a row. At large font sizes it gives its width to the text. */
export function RowIcon(props: Pick<IconTileProps, 'icon' | 'tone'>): ReactElement | null {
  return useWindowDimensions().fontScale > MAX_ROW_ICON_FONT_SCALE ? null : <IconTile {...props} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
