import { getLinkingURL } from "expo-linking";
import { moveRingDeadlineToNow, readLatestCall } from "../support/callFactories";
import { createTestDirectChat } from "../support/chatFactories";
import { renderApp } from "../support/renderApp";

async function openConversation(user, conversation) {
  getLinkingURL.mockReturnValueOnce(`quadside://chats/${conversation.id}`);
  const app = await renderApp(user);
  await app.findByRole("button", { name: "Audio call" });
  return app;
}

it("shows a call that is unanswered for 45 s as missed in both chats", async () => {
  const { maya, tomas, conversation } = await createTestDirectChat();
  const caller = await openConversation(maya, conversation);
  const callee = await openConversation(tomas, conversation);
  await caller.press("Audio call");
  await caller.findByText("Ringing…");
  await callee.findByText("Incoming audio call");
  const call = await readLatestCall(conversation.id);
  expect(call.ringDeadline - call.startedAt).toBe(45_000);

  await moveRingDeadlineToNow(call.id);

  await caller.findByText("No answer");
  await caller.press("Close");
  expect(await caller.findByText(/^Missed call/)).toBeOnTheScreen();
  expect(await callee.findByText(/^Missed call/)).toBeOnTheScreen();
  expect(callee.queryByText("Incoming audio call")).toBeNull();
});
