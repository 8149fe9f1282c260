declare module '*.png' {
  /** Metro's asset id. */
  const assetId: number;
  export default assetId;
}

declare namespace NodeJS {
  interface ProcessEnv {
    /** The server's address. Expo inlines it into the bundle. */
    EXPO_PUBLIC_API_URL?: string;
    /** The contact address on the About screen, which shows none without it. */
    EXPO_PUBLIC_CONTACT_EMAIL?: string;
    CHROMIUM_PATH?: string;
  }
}
