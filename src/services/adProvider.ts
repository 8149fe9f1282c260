export interface AdProvider {
  loadAd(): Promise<undefined>;
}
