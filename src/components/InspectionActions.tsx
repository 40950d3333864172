import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useProGate } from '../hooks/useProGate';
import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { ListRow } from './ListRow';

/** On a narrower screen the two buttons fit in one row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 375;

export function ExportActionBar({
  citationId,
  scope,
}: {
  citationId: string;
  scope: 'item' | 'inspection';
}): ReactElement {
  const { t } = useTranslation();
  const { runWithPro } = useProGate();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <ActionBar>
      <Button
        variant="outline"
        icon={hasIcons ? FileText : undefined}
        label={t('inspection.evidencePdf')}
        onPress={() =>
          runWithPro('evidence', () =>
            router.navigate(`/export/evidence?citationId=${citationId}&scope=${scope}`),
          )
        }
      />
      <Button
        icon={hasIcons ? Mail : undefined}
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
