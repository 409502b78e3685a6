import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/RuntimeContext';
import { createExampleInvoice } from '@/domain/exampleInvoice';
import { usePrintJob } from '@/hooks/preview/usePrintJob';
import { useProfile } from '@/hooks/useProfile';

import { PAPER_COLOR } from './paperColor';
import { PaperFade } from './PaperFade';

/** Crops a page with a typical header below its total. */
const PREVIEW_ASPECT_RATIO = 1.5;

/** Shows the HTML that the PDF is printed from, so the two cannot differ. */
export function HeaderPreview(): ReactElement {
  const { HtmlViewer } = useServices();
  const profile = useProfile();
  const invoice = useMemo(() => createExampleInvoice(profile, new Date()), [profile]);
  const job = usePrintJob(invoice);

  return (
    <View className="gap-2">
      <Surface
        style={{
          aspectRatio: PREVIEW_ASPECT_RATIO,
          backgroundColor: PAPER_COLOR,
          pointerEvents: 'none',
        }}
      >
        {job && <HtmlViewer accessibilityLabel="Example invoice" html={job.html} />}
        <PaperFade />
      </Surface>
      <Text variant="caption" tone="muted" className="text-center">
        An example. Changes save as you go.
      </Text>
    </View>
  );
}
