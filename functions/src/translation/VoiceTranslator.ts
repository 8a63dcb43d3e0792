export interface VoiceTranslator {
  translate(): Promise<void>;
}
