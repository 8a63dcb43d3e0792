import type { CallTransport } from "@/services/calls/CallTransport";
import { createFakeCallMedia, type FakeCallHardware, type FakeCallOptions } from "./callMedia";
import { FakeVideoView } from "./FakeVideoView";

export function createFakeCallTransport(
  options?: FakeCallOptions,
): CallTransport & { hardware: FakeCallHardware } {
  return { ...createFakeCallMedia(options), VideoView: FakeVideoView };
}
