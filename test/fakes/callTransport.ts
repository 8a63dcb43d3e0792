import type { CallTransport } from "@/services/calls/CallTransport";

export function createFakeCallTransport(): CallTransport | null {
  return null;
}
