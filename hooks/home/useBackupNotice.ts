import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/RuntimeContext';

const PREFERENCE_KEY = 'backupNoticeDismissed';

interface BackupNotice {
  isVisible: boolean;
  dismissNotice: () => void;
}

/** The notice stays until it is dismissed. If that write fails, it returns at the next launch. */
export function useBackupNotice(): BackupNotice {
  const { preferences } = useServices();
  const queryClient = useQueryClient();
  const { data: isDismissed } = useQuery({
    queryKey: [PREFERENCE_KEY],
    queryFn: async () => (await preferences.getItem(PREFERENCE_KEY)) !== null,
    staleTime: 'static',
  });
  const { mutate } = useMutation({
    mutationFn: () => preferences.setItem(PREFERENCE_KEY, 'true'),
    onMutate: () => queryClient.setQueryData([PREFERENCE_KEY], true),
  });

  return { isVisible: isDismissed === false, dismissNotice: () => mutate() };
}
