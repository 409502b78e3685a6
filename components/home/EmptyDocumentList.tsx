import type { ReactElement } from 'react';

import { openCapture } from '@/components/capture/openCapture';
import { DOCUMENT_TYPE_ICONS } from '@/components/documents/documentTypeOptions';
import { EmptyState } from '@/components/ui/EmptyState';

import type { ListFilter } from './listFilter';

const EMPTY_SEGMENT_MESSAGES = {
  invoice: 'Say what you did and what it cost, or convert an estimate.',
  estimate: 'Quote a job now, and turn it into an invoice when the work is done.',
};

const EMPTY_BALANCE_MESSAGES = {
  unpaid: 'An invoice shows here from when you mark it sent until it’s paid.',
  overdue: 'A sent invoice shows here once its due date has passed.',
};

interface EmptyDocumentListProps {
  filter: ListFilter;
  onFilterChange: (filter: ListFilter) => void;
}

export function EmptyDocumentList({
  filter,
  onFilterChange,
}: EmptyDocumentListProps): ReactElement {
  const { type, searchQuery, selection } = filter;

  if (searchQuery.trim() !== '') {
    const otherType = type === 'invoice' ? 'estimate' : 'invoice';
    return (
      <EmptyState
        icon="search-outline"
        title={`No matching ${type}s`}
        message="Check the spelling, or try part of the client’s name or the number."
        secondaryAction={{
          label: `Search ${otherType}s instead`,
          onPress: () => onFilterChange({ type: otherType, searchQuery, selection: null }),
        }}
      />
    );
  }

  if (selection) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={`Nothing ${selection.balance}`}
        message={EMPTY_BALANCE_MESSAGES[selection.balance]}
      />
    );
  }

  return (
    <EmptyState
      icon={DOCUMENT_TYPE_ICONS[type]}
      title={`No ${type}s yet`}
      message={EMPTY_SEGMENT_MESSAGES[type]}
      action={{ label: `New ${type}`, icon: 'mic', onPress: () => openCapture(type) }}
    />
  );
}
