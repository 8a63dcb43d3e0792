import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { addCleanup } from "../../../test/support/cleanup";
import { createGatewayPushSender } from "./gatewayPushSender";

const push = {
  platform: "ios",
  token: "device-token",
  title: "Tomás Ortega",
  body: "New message",
  channel: "messages",
  sound: "default",
  collapseKey: "key",
  ttlSec: 86_400,
  data: { type: "message", targetId: "maya_tomas" },
};

async function startGateway({ status = 200, body = { rejectedTokens: [] } } = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ authorization: request.headers.authorization, body: await json(request) });
    response.writeHead(status, { location: "/other", connection: "close" });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  addCleanup(() => server.close());
  const url = `http://127.0.0.1:${server.address().port}/push`;
  return { requests, sender: createGatewayPushSender({ url, token: "secret" }) };
}

it("posts the notifications with the bearer token", async () => {
  const { sender, requests } = await startGateway();
  await sender.send([push]);
  expect(requests).toEqual([{ authorization: "Bearer secret", body: { notifications: [push] } }]);
});

it("returns the tokens that the gateway rejected", async () => {
  const { sender } = await startGateway({ body: { rejectedTokens: [push.token] } });
  expect(await sender.send([push])).toEqual({ rejectedTokens: [push.token] });
});

it.each([401, 429, 500])("rejects on status %d", async (status) => {
  const { sender } = await startGateway({ status });
  await expect(sender.send([push])).rejects.toThrow(`status ${status}`);
});

it("rejects a response in another format", async () => {
  const { sender } = await startGateway({ body: { ok: true } });
  await expect(sender.send([push])).rejects.toThrow("rejectedTokens");
});

it("does not follow a redirect", async () => {
  const { sender, requests } = await startGateway({ status: 307 });
  await expect(sender.send([push])).rejects.toThrow();
  expect(requests).toHaveLength(1);
});
