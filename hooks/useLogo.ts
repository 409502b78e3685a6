import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/RuntimeContext';
import { detectLogoMimeType } from '@/domain/logo';

import { useProfile } from './useProfile';

/** Loads the logo as a data URI. The data is null when none is set, or its file is missing. */
export function useLogo(): UseQueryResult<string | null> {
  const { files } = useServices();
  const { logoUri } = useProfile();
  return useQuery({
    queryKey: ['logo', logoUri],
    queryFn: async () => {
      const logoBase64 = logoUri && (await files.readLogo(logoUri));
      const mimeType = logoBase64 && detectLogoMimeType(logoBase64);
      return mimeType ? `data:${mimeType};base64,${logoBase64}` : null;
    },
    // A logo file never changes: a new logo gets a new name.
    staleTime: 'static',
  });
}
