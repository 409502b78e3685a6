/** Rewarded ads. An adapter makes no request until `load` is called. */
export interface AdService {
  /** False in a build without an ad network, which the privacy screens then say. */
  readonly hasVendor: boolean;
  /** Called before any `load`. Passing false discards an ad that was loaded as personalized. */
  setPersonalized(isPersonalized: boolean): void;
  /** Requests one ad. Returns whether a request left the phone. */
  load(): boolean;
  isLoaded(): boolean;
  /** Calls `listener` whenever `isLoaded()` changes. Returns the unsubscribe function. */
  onLoaded(listener: () => void): () => void;
  /** Shows the loaded ad. `isLoaded()` is false as soon as this is called. */
  show(): Promise<{ completed: boolean }>;
}
