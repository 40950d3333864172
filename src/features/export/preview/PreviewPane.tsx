import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { Button } from '../../../components/Button';
import { MessagePanel } from '../../../components/MessagePanel';
import type { DocumentContent } from '../../../documents/content';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useAppState';
import { useProGate } from '../../../hooks/useProGate';
import { createStyleHook, usePalette } from '../../../theme/palette';
import { spacing } from '../../../theme/tokens';
import type { DocumentExport, ExportFailure } from './useDocumentExport';

interface PreviewPaneProps {
  content: DocumentContent | null;
  documentExport: DocumentExport;
  /** Shown while `content` is null. */
  emptyPanel: ReactNode;
}

interface FailurePanelProps {
  failure: ExportFailure;
  feature: DocumentContent['kind'];
  onRetry: () => void;
}

function FailurePanel({ failure, feature, onRetry }: FailurePanelProps): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = useProGate();
  const text = { title: t('exportPreview.previewFailed'), message: t(`exportPreview.failure.${failure}`) };
  useAnnouncement(text.title);
  return failure === 'pro_required' ? (
    <MessagePanel icon={FileLock} {...text}>
      <Button label={t('exportPreview.seePro')} onPress={() => openPaywall(feature)} />
    </MessagePanel>
  ) : (
    <MessagePanel icon={FileX} tone="danger" {...text}>
      <Button variant="outline" label={t('common.tryAgain')} onPress={onRetry} />
    </MessagePanel>
  );
}

export function PreviewPane({ content, documentExport, emptyPanel }: PreviewPaneProps): ReactElement {
  const { preview, previewFailure, updatePreview, reportPreviewCrash } = documentExport;
  const { DocumentView } = useServices();
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();

  if (content === null) return <ScrollView contentContainerStyle={styles.panel}>{emptyPanel}</ScrollView>;
  if (previewFailure !== null) {
    return (
      <ScrollView contentContainerStyle={styles.panel}>
        <FailurePanel failure={previewFailure} feature={content.kind} onRetry={updatePreview} />
      </ScrollView>
    );
  }
  if (preview === null) {
    return (
      <View style={styles.blankPage}>
        <ActivityIndicator
          size="large"
          color={palette.primary}
          accessible
          accessibilityLabel={t('exportPreview.preparing')}
        />
      </View>
    );
  }
  return (
    <DocumentView
      uri={preview.uri}
      accessibilityLabel={t('exportPreview.previewLabel')}
      backgroundColor={palette.background}
      onCrash={reportPreviewCrash}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: { flexGrow: 1 },
  blankPage: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
