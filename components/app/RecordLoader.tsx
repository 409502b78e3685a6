import type { UseQueryResult } from '@tanstack/react-query';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';

import { NotFoundScreen } from './NotFoundScreen';

interface RecordLoaderProps<Value> {
  query: UseQueryResult<Value | null>;
  /** In the user's words and in lower case, such as `client`. */
  recordName: string;
  children: (record: Value) => ReactElement;
}

/** Renders the loading, error and not-found screens of a route that shows one record. */
export function RecordLoader<Value>({
  query,
  recordName,
  children,
}: RecordLoaderProps<Value>): ReactElement {
  if (query.data) return children(query.data);
  if (query.isSuccess) {
    return (
      <NotFoundScreen
        title={`${upperFirst(recordName)} not found`}
        message={`This ${recordName} may have been deleted.`}
      />
    );
  }

  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        {query.isError ? (
          <ErrorState title={`Could not open this ${recordName}`} onRetry={query.refetch} />
        ) : (
          <LoadingState label={`Opening ${recordName}`} />
        )}
      </ScrollBody>
    </Screen>
  );
}
