import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { StackTitleBar } from '../../../components/TitleBar';
import { toMatchKey } from '../../../domain/text';
import { useAppState, useRecords } from '../../../hooks/useAppState';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRunChange } from '../../../hooks/useRunChange';
import { spacing } from '../../../theme/tokens';

function RecordCounts(): ReactElement {
  const { t } = useTranslation();
  const { citationRecords, sites } = useRecords();
  const items = [...citationRecords.values()];
  const counts = [
    ['citations', items.length],
    ['abatements', items.flatMap(({ abatements }) => abatements).length],
    ['photos', items.flatMap(({ photos }) => photos).length],
    ['sites', sites.length],
  ] as const;
  return (
    <SurfaceCard>
      {counts.map(([name, count]) => (
        <View key={name} accessible style={styles.countRow}>
          <AppText>{t(`settings.deleteData.${name}`)}</AppText>
          <AppText variant="bodyStrong">{count}</AppText>
        </View>
      ))}
      <AppText variant="secondary">{t('settings.deleteData.alsoRemoved')}</AppText>
    </SurfaceCard>
  );
}

/** The field is in the bar, so that it and its button stay above the keyboard. */
function ConfirmationBar(): ReactElement {
  const { persistence } = useAppState();
  const { showToast } = useFeedback();
  const { t } = useTranslation();
  const runChange = useRunChange();
  const [isDeleting, setIsDeleting] = useState(false);
  const { control } = useForm({ defaultValues: { confirmation: '' } });
  const confirmation = useWatch({ control, name: 'confirmation' });
  const isConfirmed = toMatchKey(confirmation) === toMatchKey(t('settings.deleteData.confirmationWord'));

  async function deleteAllData(): Promise<void> {
    Keyboard.dismiss();
    setIsDeleting(true);
    if (await runChange(() => persistence.deleteAllData(), { kind: 'delete' })) {
      router.dismissTo('/');
      showToast({ kind: 'success', text: t('settings.deleteData.done') });
    } else {
      setIsDeleting(false);
    }
  }

  return (
    <ActionBar>
      <View style={styles.confirmation}>
        <TextField
          control={control}
          name="confirmation"
          label={t('settings.deleteData.confirmationLabel')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <Button
          variant="danger"
          label={t('settings.deleteData.confirm')}
          isDisabled={!isConfirmed}
          isLoading={isDeleting}
          onPress={() => void deleteAllData()}
        />
      </View>
    </ActionBar>
  );
}

export function DeleteDataScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      titleBar={<StackTitleBar title={t('settings.deleteData.title')} />}
      footer={<ConfirmationBar />}
    >
      <Notice tone="danger" title={t('settings.deleteData.warningTitle')}>
        {t('settings.deleteData.warning')}
      </Notice>
      <Section title={t('settings.deleteData.removedSection')}>
        <RecordCounts />
      </Section>
      <Section title={t('settings.deleteData.keptSection')}>
        <SurfaceCard>
          <AppText>{t('settings.deleteData.kept')}</AppText>
        </SurfaceCard>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  countRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  confirmation: { gap: spacing.md },
});
