import { json, Router, type Response } from "express";
import type { OutgoingPush } from "../../functions/src/notifications/PushSender";

/** Shorter than the idle timeout of a phone's HTTP client. */
const POLL_TIMEOUT_MS = 25_000;
const MAX_QUEUED_PUSH_COUNT = 20;

/** A push gateway that delivers to `createLocalPush` clients, which long-poll it by token. */
export function createPushRouter(): Router {
  const queues = new Map<string, OutgoingPush[]>();
  const openPolls = new Map<string, Response>();

  function answerPoll(token: string): void {
    const poll = openPolls.get(token);
    if (!poll) return;
    poll.set("cache-control", "no-store").json(queues.get(token) ?? []);
    openPolls.delete(token);
    queues.delete(token);
  }

  return Router()
    .post("/", json({ limit: "2mb" }), (request, response) => {
      const notifications: OutgoingPush[] = request.body.notifications;
      for (const push of notifications) {
        const queue = [...(queues.get(push.token) ?? []), push];
        queues.set(push.token, queue.slice(-MAX_QUEUED_PUSH_COUNT));
        answerPoll(push.token);
      }
      response.json({ rejectedTokens: [] });
    })
    .get("/:token", ({ params: { token } }, response) => {
      const timer = setTimeout(() => answerPoll(token), POLL_TIMEOUT_MS);
      response.on("close", () => {
        clearTimeout(timer);
        if (openPolls.get(token) === response) openPolls.delete(token);
      });
      openPolls.set(token, response);
      if (queues.has(token)) answerPoll(token);
    });
}
