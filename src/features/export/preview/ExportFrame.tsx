import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { RoundButton } from '../../../components/RoundButton';
import { Screen } from '../../../components/Screen';
import { StackTitleBar } from '../../../components/TitleBar';
import type { DocumentContent } from '../../../documents/content';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppState } from '../../../hooks/useAppState';
import { useFeedback } from '../../../hooks/useFeedback';
import { spacing } from '../../../theme/tokens';
import { ExportStatus } from './ExportStatus';
import { PreviewPane } from './PreviewPane';
import { useDocumentExport } from './useDocumentExport';

interface ExportFrameProps {
  title: string;
  /** Null when the options leave nothing to print. Its identity must be stable. */
  content: DocumentContent | null;
  emptyPanel?: ReactNode;
  /** Resolves to false to cancel an export. */
  confirmShare?: () => Promise<boolean>;
  /** The toast after the share sheet closes. The sheet does not report whether anything was sent. */
  sharedText: string;
  /** The options, above the pages. */
  children: ReactNode;
}

/** The frame of both export screens. The pages scroll in their own web view, so the options scroll separately. */
export function ExportFrame(props: ExportFrameProps): ReactElement {
  const { title, content, emptyPanel, confirmShare, sharedText, children } = props;
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const isSharing = useStore(useAppState().exports.progressStore, (state) => state.isSharing);
  const [isExpanded, setIsExpanded] = useState(false);
  const documentExport = useDocumentExport(content);
  const { preview, shareFailure } = documentExport;
  const missingPhotoCount = preview?.missingPhotoCount ?? 0;
  useAnnouncement(shareFailure === null ? undefined : t('exportPreview.shareFailed'));

  async function shareDocument(): Promise<void> {
    if (confirmShare !== undefined && !(await confirmShare())) return;
    if (await documentExport.sharePdf()) showToast({ kind: 'info', text: sharedText });
  }

  const expandButton = (
    <RoundButton
      icon={isExpanded ? Minimize : Maximize}
      label={t(isExpanded ? 'exportPreview.collapse' : 'exportPreview.expand')}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  const shareLabel = t(shareFailure === null ? 'exportPreview.share' : 'common.tryAgain');
  return (
    <Screen
      titleBar={<StackTitleBar title={title} actions={expandButton} />}
      footer={
        <ActionBar>
          <Button
            icon={Share}
            label={isSharing ? t('exportPreview.sharing') : shareLabel}
            isLoading={isSharing}
            isDisabled={content === null}
            onPress={() => void shareDocument()}
          />
        </ActionBar>
      }
    >
      {!isExpanded && (
        <ScrollView persistentScrollbar style={styles.options} contentContainerStyle={styles.optionsContent}>
          {children}
        </ScrollView>
      )}
      <View style={styles.preview}>
        <PreviewPane content={content} documentExport={documentExport} emptyPanel={emptyPanel} />
      </View>
      <ExportStatus summary={preview} />
      {(shareFailure !== null || missingPhotoCount > 0) && (
        <ScrollView style={styles.problems} contentContainerStyle={styles.problemsContent}>
          {shareFailure !== null && (
            <Notice tone="danger" title={t('exportPreview.shareFailed')}>
              {t(`exportPreview.failure.${shareFailure}`)}
            </Notice>
          )}
          {missingPhotoCount > 0 && (
            <Notice tone="warning">{t('exportPreview.missingPhotos', { count: missingPhotoCount })}</Notice>
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 0, maxHeight: '62%', marginBottom: spacing.sm },
  optionsContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  preview: { flex: 1 },
  problems: { flexGrow: 0, flexShrink: 0, maxHeight: '38%' },
  problemsContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
