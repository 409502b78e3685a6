import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';

import type { HtmlViewerProps } from '@/services/htmlViewer/HtmlViewerProps';

const VIEWPORT_WIDTH_PATTERN = /<meta\s+name="viewport"\s+content="[^"]*\bwidth=(\d+)/;

/** An iframe ignores a fixed viewport width, so this scales the page to fit, as a WebView does. */
export function BrowserHtmlViewer({
  accessibilityLabel,
  html,
  onLoad,
}: HtmlViewerProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });
  const pageWidth = Number(VIEWPORT_WIDTH_PATTERN.exec(html)?.[1] ?? layout.width);
  const scale = layout.width / pageWidth;

  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout.width > 0 && (
        <iframe
          title={accessibilityLabel}
          srcDoc={html}
          sandbox="allow-same-origin"
          onLoad={onLoad}
          style={{
            position: 'absolute',
            width: pageWidth,
            height: layout.height / scale,
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}
