import type { Session } from './session';

/** Builds a frequent query once for each session. Building the SQL takes longer than running it. */
export function definePreparedQuery<Query>(
  buildQuery: (session: Session) => { prepare(): Query },
): (session: Session) => Query {
  const queries = new WeakMap<Session, Query>();
  return (session) => {
    const query = queries.get(session) ?? buildQuery(session).prepare();
    queries.set(session, query);
    return query;
  };
}
