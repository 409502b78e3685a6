import type { AdService } from '@/services/ads/AdService';

export type AdOutcome = 'completed' | 'abandoned' | 'loadFailed';

/** An ad network whose ads load after a delay and end with `outcome` as soon as they are shown. */
export class FakeAds implements AdService {
  readonly hasVendor: boolean = true;
  outcome: AdOutcome = 'completed';
  loadDelayMs = 1_000;
  isPersonalized = false;
  readonly requests: { isPersonalized: boolean }[] = [];

  private currentAd: { isPersonalized: boolean; isLoaded: boolean } | null = null;
  private readonly listeners = new Set<() => void>();

  setPersonalized(isPersonalized: boolean): void {
    this.isPersonalized = isPersonalized;
    if (!isPersonalized && this.currentAd?.isPersonalized) this.setCurrentAd(null);
  }

  load(): boolean {
    if (this.currentAd) return false;
    const { isPersonalized } = this;
    const pendingAd = { isPersonalized, isLoaded: false };
    this.currentAd = pendingAd;
    this.requests.push({ isPersonalized });
    setTimeout(() => {
      if (this.currentAd !== pendingAd) return;
      this.setCurrentAd(this.outcome === 'loadFailed' ? null : { isPersonalized, isLoaded: true });
    }, this.loadDelayMs);
    return true;
  }

  isLoaded(): boolean {
    return this.currentAd?.isLoaded ?? false;
  }

  onLoaded(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async show(): Promise<{ completed: boolean }> {
    if (!this.isLoaded()) throw new Error('show requires a loaded ad');
    this.setCurrentAd(null);
    return { completed: this.outcome === 'completed' };
  }

  private setCurrentAd(ad: FakeAds['currentAd']): void {
    this.currentAd = ad;
    this.listeners.forEach((listener) => listener());
  }
}
