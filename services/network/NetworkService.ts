export interface NetworkService {
  /**
   * Calls `listener` when the phone regains a connection, and returns the unsubscribe function.
   * This is a trigger to retry; only a response proves that the server is reachable.
   */
  onReconnect(listener: () => void): () => void;
}
