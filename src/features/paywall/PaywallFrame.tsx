import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { NavyPanel } from '../../components/NavyPanel';
import { RoundButton } from '../../components/RoundButton';
import { goBack } from '../../hooks/navigation';
import { createStyleHook } from '../../theme/palette';
import { navy, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const TOP_BAR_HEIGHT = TOUCH_TARGET_SIZE + 2 * spacing.sm;

interface PaywallFrameProps {
  title: string;
  subtitle?: string;
  topBarAction?: ReactNode;
  /** Shown after the content, next to `footer`, and scrolled into view when it appears. */
  notice?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The navy header scrolls with the content, under a fixed bar that keeps Close within reach. */
export function PaywallFrame(props: PaywallFrameProps): ReactElement {
  const { title, subtitle, topBarAction, notice, footer, children } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={styles.screen}>
      <View style={[styles.topBar, isScrolled && styles.opaqueTopBar, { paddingTop: top + spacing.sm }]}>
        <RoundButton icon={X} label={t('common.close')} variant="onNavy" onPress={goBack} />
        {topBarAction}
      </View>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.scrollContent}
      >
        <NavyPanel style={[styles.header, { paddingTop: top + TOP_BAR_HEIGHT }]}>
          <AppText variant="sectionTitle" color={navy.ring.normal}>
            {t('paywall.productName')}
          </AppText>
          <AppText role="heading" variant="screenTitle" color={navy.text} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {subtitle !== undefined && <AppText color={navy.textSecondary}>{subtitle}</AppText>}
        </NavyPanel>
        <View style={styles.content}>{children}</View>
        {notice && (
          <View
            style={styles.notice}
            onLayout={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
          >
            {notice}
          </View>
        )}
      </ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  topBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  opaqueTopBar: { backgroundColor: navy.gradientStart },
  scrollContent: { flexGrow: 1 },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
