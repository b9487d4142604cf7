export interface LegalPages {
  /** `null` when the build has no such address. */
  termsUrl: string | null;
  privacyUrl: string | null;
  /** Opens `url` in the browser. */
  openUrl(url: string): Promise<void>;
}
