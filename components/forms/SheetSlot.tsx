import { Fragment, type ReactElement, type ReactNode, useState } from 'react';

import type { SheetProps } from '@/components/ui/Sheet';

export type SheetVisibilityProps = Pick<SheetProps, 'visible' | 'onClose'>;

interface SheetSlotProps<Subject> {
  /** What the sheet is open for; null closes it. */
  subject: Subject | null;
  children: (subject: Subject, visible: boolean) => ReactNode;
}

/**
 * Mounts a sheet component on each opening, which resets the form state that it holds outside its
 * Sheet. The component then stays mounted with its last `subject`, for the exit transition.
 */
export function SheetSlot<Subject>({
  subject,
  children,
}: SheetSlotProps<Subject>): ReactElement | null {
  const [slot, setSlot] = useState({ subject, lastSubject: subject, openCount: 0 });

  if (subject !== slot.subject) {
    setSlot(
      subject === null
        ? { ...slot, subject }
        : { subject, lastSubject: subject, openCount: slot.openCount + 1 },
    );
  }
  if (slot.lastSubject === null) return null;

  return <Fragment key={slot.openCount}>{children(slot.lastSubject, subject !== null)}</Fragment>;
}
