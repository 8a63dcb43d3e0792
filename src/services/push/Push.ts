export interface Push {
  /** Asks for permission if needed. Resolves to the device's push token, or null when refused. */
  register(): Promise<string | null>;
  onMessage(handler: (message: unknown) => void): () => void;
}
