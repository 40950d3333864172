import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProGate } from '../hooks/useProGate';
import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { ListRow } from './ListRow';

export function ExportActionBar({
  citationId,
  scope,
}: {
  citationId: string;
  scope: 'item' | 'inspection';
}): ReactElement {
  const { t } = useTranslation();
  const { runWithPro } = useProGate();
  return (
    <ActionBar>
      <Button
        variant="outline"
        icon={FileText}
        label={t('inspection.evidencePdf')}
        onPress={() =>
          runWithPro('evidence', () =>
            router.navigate(`/export/evidence?citationId=${citationId}&scope=${scope}`),
          )
        }
      />
      <Button
        icon={Mail}
        label={t('inspection.letterDraft')}
        onPress={() => runWithPro('letter', () => router.navigate(`/export/letter?citationId=${citationId}`))}
      />
    </ActionBar>
  );
}

/** Opens the editor for a new item that shares the inspection of `templateId`. */
export function AddItemRow({ templateId }: { templateId: string }): ReactElement {
  const { t } = useTranslation();
  const { runWithPro } = useProGate();
  return (
    <ListRow
      icon={CopyPlus}
      tone="success"
      title={t('inspection.addItem')}
      subtitle={t('inspection.addItemHint')}
      onPress={() => runWithPro('citations', () => router.navigate(`/citation/new?templateId=${templateId}`))}
    />
  );
}
