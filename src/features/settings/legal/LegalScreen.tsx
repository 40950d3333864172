import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { NavyPanel } from '../../../components/NavyPanel';
import { ScrollScreen } from '../../../components/Screen';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { StackTitleBar } from '../../../components/TitleBar';
import { usePalette } from '../../../theme/palette';
import { navy, spacing } from '../../../theme/tokens';

interface LegalScreenProps {
  name: 'disclaimers' | 'terms' | 'privacy';
  icon: LucideIcon;
}

function LegalScreen({ name, icon: Icon }: LegalScreenProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const sections = t(`settings.legal.${name}.sections`, { returnObjects: true });
  return (
    <ScrollScreen titleBar={<StackTitleBar title={t(`settings.legal.${name}.title`)} />}>
      <NavyPanel style={styles.summary}>
        <View>
          <Icon size={28} color={navy.ring.normal} />
        </View>
        <AppText variant="cardTitle" color={navy.text} style={styles.summaryText}>
          {t(`settings.legal.${name}.summary`)}
        </AppText>
      </NavyPanel>
      <SurfaceCard contentStyle={styles.sections}>
        {sections.map(({ heading, text }) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="cardTitle">
              {heading}
            </AppText>
            <AppText color={palette.textSecondary}>{text}</AppText>
          </View>
        ))}
      </SurfaceCard>
    </ScrollScreen>
  );
}

export function DisclaimersScreen(): ReactElement {
  return <LegalScreen name="disclaimers" icon={Scale} />;
}

export function TermsScreen(): ReactElement {
  return <LegalScreen name="terms" icon={FileText} />;
}

export function PrivacyScreen(): ReactElement {
  return <LegalScreen name="privacy" icon={ShieldCheck} />;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summaryText: { flex: 1 },
  sections: { gap: spacing.xl },
  section: { gap: spacing.xs },
});
