import { createTestDirectChat, listStoredMessages } from "../support/chatFactories";
import { renderAppAt } from "../support/renderAppAt";

it("shows a text sent in airplane mode as Sending, and as Sent after reconnecting", async () => {
  const { maya, conversation } = await createTestDirectChat();
  const app = await renderAppAt(`chats/${conversation.id}`, maya);
  await app.findByText("Say hello");
  app.setOnline(false);

  await app.type("Message", "In the tunnel");
  await app.press("Send");

  expect(await app.findByText("Sending")).toBeOnTheScreen();
  expect(await listStoredMessages(conversation.id)).toEqual([]);
  app.setOnline(true);
  expect(await app.findByText("Sent")).toBeOnTheScreen();
  expect(await listStoredMessages(conversation.id)).toHaveLength(1);
});
