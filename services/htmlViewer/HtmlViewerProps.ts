/** A zoomable view of static HTML that fills its parent. Scripts and navigation are disabled. */
export interface HtmlViewerProps {
  accessibilityLabel: string;
  html: string;
  onLoad?: () => void;
  onError?: () => void;
}
