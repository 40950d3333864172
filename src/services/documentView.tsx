import { WebView } from '@expo/dom-webview';
import type { ReactElement } from 'react';

export interface DocumentViewProps {
  /** The `file://` URI of an HTML file. The view reloads only when the URI changes. */
  uri: string;
  accessibilityLabel: string;
  /** The color around the pages. */
  backgroundColor: string;
  /** Called when the system ends the process that draws the pages, which leaves the view blank. */
  onCrash: () => void;
}

/** Fills its parent and scrolls the pages itself. */
export function DeviceDocumentView({
  uri,
  accessibilityLabel,
  backgroundColor,
  onCrash,
}: DocumentViewProps): ReactElement {
  return (
    <WebView
      source={{ uri }}
      accessibilityLabel={accessibilityLabel}
      style={{ backgroundColor }}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
    />
  );
}
