import { createGatewayPushSender } from "../../functions/src/notifications/gatewayPushSender";
import type { PushSender } from "../../functions/src/notifications/PushSender";
import type { BackendAddress } from "../ports";

/** The release sender, with the stand-in server as its gateway. */
export function createLocalPushSender({ host, ports }: BackendAddress): PushSender {
  return createGatewayPushSender({
    url: `http://${host}:${ports.standIns}/push`,
    token: "development-gateway-token",
  });
}
