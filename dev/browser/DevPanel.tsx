import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DevMenuSection } from '@/dev/devMenu';

const MIN_WINDOW_WIDTH = 800;

// The transform makes the body the containing block of the app's fixed-position sheets.
const PANEL_CSS = `
  html { background: #20242b; }
  body { width: 390px; margin-left: calc(50% - 370px); transform: translateZ(0); }
  #root > div { overflow: hidden; }
  #dev-panel {
    position: absolute; top: 0; bottom: 0; left: 100%; width: 350px;
    padding: 24px; overflow-y: auto; color: #e8eaed; font: 13px system-ui;
  }
  #dev-panel strong { font-size: 17px; }
  #dev-panel legend { padding: 18px 0 6px; color: #aab1bb; }
  #dev-panel button { margin: 0 6px 6px 0; padding: 8px; border-radius: 8px; background: #39404b; }
  #dev-panel button:hover, #dev-panel button:focus { background: #556070; }
`;

/** In a wide window, narrows the app to a phone's width and shows the dev menu beside it. */
export function DevPanel({ sections }: { sections: DevMenuSection[] }): ReactElement | null {
  const { width } = useWindowDimensions();
  if (width < MIN_WINDOW_WIDTH) return null;

  return (
    <aside id="dev-panel" aria-label="Dev menu">
      <style>{PANEL_CSS}</style>
      <strong>Dev menu</strong>
      {sections.map(({ title, actions }) => (
        <fieldset key={title}>
          <legend>{title}</legend>
          {Object.entries(actions).map(([label, runAction]) => (
            <button key={label} type="button" onClick={runAction}>
              {label}
            </button>
          ))}
        </fieldset>
      ))}
    </aside>
  );
}
