import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Text } from '@/components/ui/Text';
import { useRegion, useServices } from '@/context/RuntimeContext';
import { PAPER_DIMENSIONS_PT } from '@/domain/region';
import { PDF_ERROR_MESSAGE } from '@/hooks/preview/usePdfExport';
import { SHADOWS } from '@/theme/shadows';

interface PagePreviewProps {
  html: string;
  fileName: string;
}

/** The printed page at the paper's proportions. It zooms, and a longer document scrolls inside it. */
export function PagePreview({ html, fileName }: PagePreviewProps): ReactElement {
  const { HtmlViewer } = useServices();
  const paper = PAPER_DIMENSIONS_PT[useRegion().paperSize];
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return <ErrorState title={PDF_ERROR_MESSAGE} onRetry={() => setStatus('loading')} />;
  }

  return (
    <View className="flex-1 justify-center gap-4">
      <View className="w-full shrink rounded-md bg-surface" style={SHADOWS.floating}>
        {/* Sets the height. On a short screen the parent shrinks and the page keeps its width. */}
        <View
          className="w-full"
          style={{ aspectRatio: paper.width / paper.height, pointerEvents: 'none' }}
        />
        <View className="absolute inset-0 overflow-hidden rounded-md">
          <HtmlViewer
            accessibilityLabel="Document preview"
            html={html}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
          {status === 'loading' && (
            <View className="absolute inset-0 bg-surface">
              <LoadingState label="Preparing your PDF" />
            </View>
          )}
        </View>
      </View>
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={1}
        ellipsizeMode="middle"
        className="text-center"
      >
        {fileName}
      </Text>
    </View>
  );
}
