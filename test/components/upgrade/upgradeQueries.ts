import { screen, waitFor } from '@testing-library/react-native';

export const AD_LABEL = 'Watch ad for +1 invoice';

export function waitUntilClosed() {
  return waitFor(() =>
    expect(screen.queryByText('Your logo and color on PDFs')).not.toBeOnTheScreen(),
  );
}
