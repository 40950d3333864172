import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countOverdueAbatements } from '../domain/abatement';
import { useRecords, useToday } from '../hooks/useAppState';
import { createStyleHook, usePalette } from '../theme/palette';
import { badgeColors, fonts, radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TABS = [
  { routeName: 'index', labelKey: 'citations', Icon: FileText },
  { routeName: 'abatement', labelKey: 'abatement', Icon: Wrench },
  { routeName: 'reference', labelKey: 'reference', Icon: BookOpen },
  { routeName: 'settings', labelKey: 'settings', Icon: Settings },
] as const;

/** Mounting is most of the cost of opening a tab, so the tabs are mounted one by one after the launch. */
const PRELOAD_INTERVAL_MS = 600;

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  const { citationRecords } = useRecords();
  const today = useToday();
  const overdueCount = useMemo(
    () => countOverdueAbatements([...citationRecords.values()], today),
    [citationRecords, today],
  );

  useEffect(() => {
    const timers = TABS.slice(1).map(({ routeName }, index) =>
      setTimeout(() => navigation.preload(routeName), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {TABS.map(({ routeName, labelKey, Icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? palette.primary : palette.textSecondary;
        const label = t(`common.tabs.${labelKey}`);
        const count = routeName === 'abatement' ? overdueCount : 0;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            label={count > 0 ? t('common.tabWithOverdue', { label, count }) : label}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            {/* Android creates a flattened view from its changed props only, which would drop the radius. */}
            <View collapsable={false} style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon size={22} color={color} />
            </View>
            <AppText
              variant="chip"
              color={color}
              maxFontSizeMultiplier={1.15}
              style={!isSelected && styles.label}
            >
              {label}
            </AppText>
            {count > 0 && (
              <AppText
                variant="chip"
                color={badgeColors.foreground}
                maxFontSizeMultiplier={1}
                style={styles.badge}
              >
                {count}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  icon: { width: 52, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.input },
  selectedIcon: { backgroundColor: palette.tones.success.background },
  label: { fontFamily: fonts.semibold },
  badge: {
    position: 'absolute',
    top: -3,
    left: '50%',
    marginLeft: spacing.xs,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    lineHeight: 18,
    textAlign: 'center',
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: badgeColors.background,
  },
}));
