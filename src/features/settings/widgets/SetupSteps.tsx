import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { createStyleHook, usePalette } from '../../../theme/palette';
import { radius, spacing } from '../../../theme/tokens';

export function SetupSteps({ steps }: { steps: readonly string[] }): ReactElement {
  const styles = useStyles();
  const { foreground } = usePalette().tones.success;
  return (
    <SurfaceCard>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="chip" color={foreground} maxFontSizeMultiplier={1.4}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </SurfaceCard>
  );
}

const useStyles = createStyleHook((palette) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: palette.tones.success.background,
  },
  text: { flex: 1, paddingTop: 3 },
}));
