import type { Identity } from "@/services/session/identity";
import { renderApp } from "./renderApp";
import { renderAppAt } from "./renderAppAt";

/** Opens the conversation titled `title` from the Chats tab, which lists no empty direct ones. */
export async function renderChat(user: Identity, title: string) {
  const app = await renderApp(user);
  await app.press(/^Chats/);
  await app.press(new RegExp(`^${title}`));
  await app.findByLabelText("Message");
  return app;
}

/** Launches the app by the conversation's link, and waits for its input bar. */
export async function renderConversation(
  conversation: { id: string },
  ...appArguments: Parameters<typeof renderApp>
) {
  const app = await renderAppAt(`chats/${conversation.id}`, ...appArguments);
  await app.findByLabelText("Message");
  return app;
}
