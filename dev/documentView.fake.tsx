import type { ComponentType, ReactElement } from 'react';

import type { DocumentViewProps } from '../src/services/documentView';
import type { FakeFiles } from './files.fake';

/** Returns a view that shows the HTML file in an iframe. In Jest, its `srcDoc` prop holds the HTML. */
export function createFakeDocumentView(files: FakeFiles): ComponentType<DocumentViewProps> {
  return function FakeDocumentView({ uri, accessibilityLabel, backgroundColor }): ReactElement {
    return (
      <iframe
        title={accessibilityLabel}
        aria-label={accessibilityLabel}
        srcDoc={files.contents.get(uri.replace('file:///', ''))}
        style={{ flex: 1, width: '100%', minHeight: 0, border: 0, backgroundColor }}
      />
    );
  };
}
