export type AdTarget =
  { readonly kind: 'world'; readonly worldId: string } | { readonly kind: 'challenge' };

export interface Ad {
  readonly title: string;
  readonly text: string;
  readonly imageUrl?: string;
  /** What a tap opens. */
  readonly target?: AdTarget;
}

export interface AdProvider {
  /** Called only while the user consents to ads. Rejects when there is no ad to show. */
  loadAd(): Promise<Ad>;
}
