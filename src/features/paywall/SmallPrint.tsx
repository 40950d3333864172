import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextLink } from '../../components/TextLink';
import { spacing } from '../../theme/tokens';

/** `text`, if any, above the links to Terms and Privacy. */
export function SmallPrint({ text }: { text?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      {text !== undefined && (
        <AppText variant="caption" style={styles.text}>
          {text}
        </AppText>
      )}
      <View style={styles.links}>
        <TextLink label={t('paywall.actions.terms')} onPress={() => router.navigate('/legal/terms')} />
        <TextLink label={t('paywall.actions.privacy')} onPress={() => router.navigate('/legal/privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xxl },
});
