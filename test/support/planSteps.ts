import type { Identity } from "@/services/session/identity";
import { renderApp, type TestApp } from "./renderApp";

export async function openPlansTab(user: Identity): Promise<TestApp> {
  const app = await renderApp(user);
  await app.findByRole("tab", { name: "Plans" });
  await app.press("Plans");
  return app;
}
