import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/context/RuntimeContext';

/** Returns a function that confirms a save or a deletion with its haptic and `message` in a toast. */
export function useSuccessFeedback(): (event: 'saved' | 'deleted', message: string) => void {
  const { haptics } = useServices();
  return (event, message) => {
    haptics.playFeedback(event);
    showToast(message);
  };
}
