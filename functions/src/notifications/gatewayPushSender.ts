import { z } from "zod";
import { SECOND_MS } from "@domain/time";
import type { PushSender } from "./PushSender";

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

const responseSchema = z.object({ rejectedTokens: z.array(z.string()) });

/** Posts to the operator's gateway, in the format of docs/push-gateway.md. */
export function createGatewayPushSender({
  url,
  token,
}: {
  url: string;
  token: string;
}): PushSender {
  return {
    async send(notifications) {
      const response = await fetch(url, {
        method: "POST",
        headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
        body: JSON.stringify({ notifications }),
        redirect: "error",
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`the push gateway answered with status ${response.status}`);
      return responseSchema.parse(await response.json());
    },
  };
}
