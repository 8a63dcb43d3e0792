import { moveRingDeadlineToNow, readLatestCall } from "../support/callFactories";
import { createTestDirectChat } from "../support/chatFactories";
import { renderAppAt } from "../support/renderAppAt";

async function openConversation(user, conversation) {
  const app = await renderAppAt(`chats/${conversation.id}`, user);
  await app.findByRole("button", { name: "Audio call" });
  return app;
}

it("shows a call that is unanswered for 45 s as missed in both chats", async () => {
  const { maya, tomas, conversation } = await createTestDirectChat();
  const callee = await openConversation(tomas, conversation);
  const caller = await openConversation(maya, conversation);
  await caller.press("Audio call");
  await caller.findByText("Ringing…");
  await callee.findByText("Incoming audio call");
  const call = await readLatestCall(conversation.id);
  expect(call.ringDeadline - call.startedAt).toBe(45_000);

  await moveRingDeadlineToNow(call.id);

  await caller.findByText("No answer");
  await caller.press("Close");
  expect(await caller.findByText(/^Missed call/)).toBeOnTheScreen();
  expect(await callee.findByText(/^Missed call/)).toBeTruthy();
  expect(callee.queryByText("Incoming audio call")).toBeNull();
});
