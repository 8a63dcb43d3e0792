import type { Scene } from "../scene";

export const scenes: Scene[] = [
  {
    name: "assistant",
    login: "maya",
    path: "/assistant",
    async play({ capture, waitForText, t }) {
      await waitForText(t("tabs.Assistant"));
      await capture("empty");
    },
  },
];
