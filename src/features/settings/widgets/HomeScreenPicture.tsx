import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { NavyPanel } from '../../../components/NavyPanel';
import type { WidgetEntry } from '../../../domain/widgetSnapshot';
import { createStyleHook, usePalette } from '../../../theme/palette';
import { navy, radius, spacing } from '../../../theme/tokens';
import { WidgetLines, WidgetRing, WidgetSummary, WidgetText } from './WidgetParts';

const APP_ICON_COUNT = 4;

function Wallpaper(): ReactElement {
  const { primary } = usePalette();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        {[40, 70, 100].map((circleRadius) => (
          <Circle key={circleRadius} cx="100" cy="100" r={circleRadius} fill={primary} opacity={0.12} />
        ))}
      </Svg>
    </View>
  );
}

/** The medium and small widgets among app icons, laid out as targets/widget/HomeScreenViews.swift does. */
export function HomeScreenPicture({ entry: { primary, secondary } }: { entry: WidgetEntry }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Wallpaper />
      <NavyPanel style={styles.widget}>
        <View style={[styles.row, styles.growing]}>
          <WidgetLines item={primary} headlineVariant="display" />
          <WidgetRing item={primary} size={84} />
        </View>
        {secondary !== null && (
          <View style={[styles.row, styles.footer]}>
            <WidgetSummary item={secondary} />
            <WidgetText variant="caption" color={navy.textSecondary} style={styles.detail}>
              {secondary.detail}
            </WidgetText>
          </View>
        )}
      </NavyPanel>
      <View style={styles.lowerHalf}>
        <NavyPanel style={[styles.widget, styles.smallWidget]}>
          <View style={styles.growing}>
            <WidgetRing item={primary} size={secondary === null ? 56 : 44} />
          </View>
          <WidgetLines item={primary} headlineVariant="heading" />
          {secondary !== null && <WidgetSummary item={secondary} />}
        </NavyPanel>
        <View style={styles.appIcons}>
          {Array.from({ length: APP_ICON_COUNT }, (_, index) => (
            <View key={index} style={styles.appIcon} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.panel,
    backgroundColor: palette.tones.info.background,
    overflow: 'hidden',
  },
  widget: { minHeight: 152, gap: spacing.sm, padding: spacing.lg },
  smallWidget: { width: 160, minHeight: 160, gap: spacing.xs, padding: 14 },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  footer: { paddingTop: 10, borderTopWidth: 1, borderTopColor: navy.overlay },
  detail: { flexShrink: 1, textAlign: 'right' },
  lowerHalf: { flexDirection: 'row', gap: spacing.lg },
  appIcons: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-around',
    justifyContent: 'space-between',
  },
  appIcon: {
    width: '43%',
    aspectRatio: 1,
    borderRadius: '26%',
    backgroundColor: palette.surface,
    opacity: 0.6,
  },
}));
