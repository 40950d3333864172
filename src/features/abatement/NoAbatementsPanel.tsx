import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { MessagePanel } from '../../components/MessagePanel';

/** An abatement needs a citation, so without one the panel leads to the citation editor. */
export function NoAbatementsPanel({ hasCitations }: { hasCitations: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <MessagePanel
      icon={Wrench}
      tone="success"
      title={t('abatement.empty.title')}
      message={t(hasCitations ? 'abatement.empty.message' : 'abatement.empty.noCitationsMessage')}
    >
      <Button
        icon={Plus}
        label={t(hasCitations ? 'abatement.add' : 'citations.add')}
        onPress={() => router.navigate(hasCitations ? '/correction/new' : '/citation/new')}
      />
    </MessagePanel>
  );
}
