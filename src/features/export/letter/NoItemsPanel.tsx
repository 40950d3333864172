import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { MessagePanel } from '../../../components/MessagePanel';

interface NoItemsPanelProps {
  citationId: string;
  /** False only for a certification of an inspection that has no abated item. */
  hasCandidates: boolean;
  onChooseItems: () => void;
}

export function NoItemsPanel({ citationId, hasCandidates, onChooseItems }: NoItemsPanelProps): ReactElement {
  const { t } = useTranslation();
  const key = hasCandidates ? 'noItems' : 'nothingToCertify';
  return (
    <MessagePanel
      icon={hasCandidates ? ListChecks : Wrench}
      title={t(`exportPreview.letter.${key}.title`)}
      message={t(`exportPreview.letter.${key}.message`)}
    >
      <Button
        variant="outline"
        label={t(
          hasCandidates ? 'exportPreview.letter.chooseItems' : 'exportPreview.letter.nothingToCertify.action',
        )}
        onPress={hasCandidates ? onChooseItems : () => router.dismissTo(`/citation/${citationId}`)}
      />
    </MessagePanel>
  );
}
