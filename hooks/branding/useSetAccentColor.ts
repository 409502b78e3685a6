import { updateProfile } from '@/db/businessProfile';
import { checkFulfilled } from '@/hooks/checkFulfilled';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';

/** The returned function resolves to whether the color was saved. */
export function useSetAccentColor(): (accentColor: string) => Promise<boolean> {
  const { mutateAsync } = useDatabaseMutation((session, accentColor: string, now) =>
    updateProfile(session, { accentColor }, now),
  );
  return (accentColor) => checkFulfilled(mutateAsync(accentColor));
}
