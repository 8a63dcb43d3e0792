export interface CallTransport {
  open(): void;
}
