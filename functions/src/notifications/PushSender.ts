export interface PushSender {
  send(): Promise<void>;
}
