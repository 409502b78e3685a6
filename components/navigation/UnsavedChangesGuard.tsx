import { router, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove, useRoute } from 'expo-router/react-navigation';
import {
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

export interface UnsavedChangesGuardHandle {
  /** Disables the guard. Call it before navigating away in the same handler as a save or delete. */
  allowExit: () => void;
}

interface UnsavedChangesGuardProps {
  isDirty: boolean;
  /** Adds a Save button. The screen closes if the promise resolves to true. */
  onSave?: () => Promise<boolean>;
  /** Runs before the screen closes without saving. */
  onDiscard?: () => void | Promise<void>;
  title?: string;
  message?: string;
  saveLabel?: string;
  ref?: Ref<UnsavedChangesGuardHandle>;
}

/** While `isDirty`, asks before any navigation removes the screen, including swipe-back. */
export function UnsavedChangesGuard({
  isDirty,
  onSave,
  onDiscard,
  title = onSave ? 'Save your changes?' : 'Discard your changes?',
  message = 'What you changed here hasn’t been saved yet.',
  saveLabel = 'Save changes',
  ref,
}: UnsavedChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isExitAllowedRef = useRef(false);

  useImperativeHandle(ref, () => ({
    allowExit: (): void => {
      isExitAllowedRef.current = true;
    },
  }));

  /** The sheet is hidden while its screen is covered, as by a deep link or a quick action. */
  function dismissCoveringScreens(): void {
    const routes = navigation.getState()?.routes ?? [];
    const coveringCount = routes.length - 1 - routes.findIndex(({ key }) => key === routeKey);
    if (coveringCount > 0) router.dismiss(coveringCount);
  }

  // The router does not block an action a second time, so dispatching it again completes it.
  usePreventRemove(isDirty, ({ data }) => {
    if (isExitAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      dismissCoveringScreens();
      setBlockedAction(data.action);
    }
  });

  function resumeNavigation(): void {
    // A callback that called `allowExit` has already navigated.
    if (!blockedAction || isExitAllowedRef.current) return;
    // A guard on a lower screen can block the action, and then dismisses this screen with its own.
    isExitAllowedRef.current = true;
    navigation.dispatch(blockedAction);
  }

  // A save that was in progress when the action was blocked leaves nothing to ask about.
  const handleChangesSaved = useEffectEvent(resumeNavigation);
  useEffect(() => {
    if (!isDirty) handleChangesSaved();
  }, [isDirty]);

  async function handleDiscard(): Promise<void> {
    setBlockedAction(null);
    await onDiscard?.();
    resumeNavigation();
  }

  async function handleSave(): Promise<void> {
    setBlockedAction(null);
    if (await onSave?.()) resumeNavigation();
  }

  return (
    <ConfirmSheet
      visible={blockedAction !== null}
      title={title}
      message={message}
      confirmLabel={onSave ? saveLabel : 'Discard'}
      onConfirm={onSave ? handleSave : handleDiscard}
      destructive={!onSave}
      secondaryAction={
        onSave && { label: 'Discard', icon: 'trash-outline', onPress: handleDiscard }
      }
      cancelLabel="Keep editing"
      onClose={() => setBlockedAction(null)}
    />
  );
}
