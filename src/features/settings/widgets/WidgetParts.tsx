import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CountdownRing } from '../../../components/CountdownRing';
import type { WidgetItem } from '../../../domain/widgetItem';
import { navy, radius, type TextVariant } from '../../../theme/tokens';

/** A line of a picture. It keeps its size under large text, because the picture has fixed proportions. */
export function WidgetText({ color = navy.text, ...props }: ComponentProps<typeof AppText>): ReactElement {
  return <AppText color={color} maxFontSizeMultiplier={1} {...props} />;
}

interface WidgetRingProps {
  item: WidgetItem;
  size: number;
  color?: string;
}

export function WidgetRing({ item, size, color = navy.ring[item.urgency] }: WidgetRingProps): ReactElement {
  const fontSize = size * Math.min(0.38, 0.84 / item.ringText.length);
  return (
    <CountdownRing
      segmentCount={item.segmentCount}
      litCount={item.remainingSegmentCount}
      color={color}
      size={size}
    >
      <WidgetText variant="display" style={{ fontSize, lineHeight: fontSize * 1.25 }}>
        {item.ringText}
      </WidgetText>
    </CountdownRing>
  );
}

export function WidgetLines({
  item,
  headlineVariant,
}: {
  item: WidgetItem;
  headlineVariant: TextVariant;
}): ReactElement {
  return (
    <View style={styles.shrinking}>
      <WidgetText variant="caption" color={navy.textSecondary}>
        {item.label}
      </WidgetText>
      <WidgetText variant={headlineVariant}>{item.headline}</WidgetText>
      <WidgetText variant="caption" color={navy.textSecondary}>
        {item.detail}
      </WidgetText>
    </View>
  );
}

export function WidgetSummary({ item }: { item: WidgetItem }): ReactElement {
  return (
    <View style={[styles.summary, styles.shrinking]}>
      <View style={[styles.dot, { backgroundColor: navy.ring[item.urgency] }]} />
      <WidgetText variant="chip" style={styles.shrinking}>
        {item.summary}
      </WidgetText>
    </View>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.full },
});
