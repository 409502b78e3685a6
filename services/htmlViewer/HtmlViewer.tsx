import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlViewerProps } from './HtmlViewerProps';

export function HtmlViewer({
  accessibilityLabel,
  html,
  onLoad,
  onError,
}: HtmlViewerProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      javaScriptEnabled={false}
      // Keeps the document out of the WebView's disk cache.
      incognito
      // A URL outside the whitelist would open in the browser instead of reaching the handler.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      dataDetectorTypes={['none']}
      // Android would apply the system font scale, which the PDF does not.
      textZoom={100}
      onLoad={onLoad}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
