import { useMutation } from '@tanstack/react-query';
import noop from 'lodash/noop';

import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/context/RuntimeContext';
import { setProfileLogo } from '@/db/profileLogo';
import { createLogoFileName } from '@/domain/logo';
import { useSuccessFeedback } from '@/hooks/useSuccessFeedback';

interface LogoActions {
  chooseLogo: () => void;
  removeLogo: () => void;
  isChoosing: boolean;
}

/** A file is written before the profile refers to it, and deleted after that reference is removed. */
export function useLogoActions(): LogoActions {
  const { database, services } = useRuntime();
  const { files, logoPicker } = services;
  const showSuccess = useSuccessFeedback();

  /** An orphaned file is never read again, so a failure here does not change the outcome. */
  async function deleteUnusedFile(fileName: string | null): Promise<void> {
    if (fileName) await files.deleteLogo(fileName).catch(noop);
  }

  async function commitLogo(fileName: string | null): Promise<void> {
    const previousFileName = await database.write((session) =>
      setProfileLogo(session, fileName, new Date()),
    );
    await deleteUnusedFile(previousFileName);
  }

  async function saveLogo(logoBase64: string): Promise<void> {
    const fileName = createLogoFileName();
    try {
      await files.writeLogo(fileName, logoBase64);
      await commitLogo(fileName);
    } catch (error) {
      await deleteUnusedFile(fileName);
      throw error;
    }
  }

  const { mutate: chooseLogo, isPending: isChoosing } = useMutation({
    mutationFn: async () => {
      const logoBase64 = await logoPicker.pickLogo();
      if (logoBase64 === null) return;
      await saveLogo(logoBase64);
      showSuccess('saved', 'Logo saved');
    },
    onError: () => showToast('Could not use that image, try another', { tone: 'error' }),
  });

  const { mutate: removeLogo } = useMutation({
    mutationFn: () => commitLogo(null),
    onSuccess: () => showSuccess('deleted', 'Logo removed'),
    onError: () => showToast('Could not remove the logo, try again', { tone: 'error' }),
  });

  return { chooseLogo, removeLogo, isChoosing };
}
