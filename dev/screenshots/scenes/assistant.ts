import { purgeAssistantData } from "../../../functions/src/assistant/purge";
import { setQuestionCount } from "../../../test/support/assistantFactories";
import { getSeededIdentity, NORTHFIELD } from "../../seed/students";
import type { Scene } from "../scene";

export const scenes: Scene[] = [
  {
    name: "assistant",
    login: "tomas",
    path: "/assistant",
    prepare: () => purgeAssistantData("tomas"),
    async play({ page, t, capture, press, waitForText, setOnline }) {
      await waitForText(t("assistant:empty.title"));
      await capture("empty");
      await setOnline(false);
      await capture("offline");
      await setOnline(true);
      await press(t("assistant:suggestions.friday"));
      await waitForText(t("assistant:copy"));
      await capture("answer");
      await page
        .getByLabel(t("assistant:questionLabel"))
        .fill("What's on? Then simulate a broken stream");
      await press(t("actions.send"));
      await waitForText(t("assistant:unavailable"));
      await capture("error");
      await setQuestionCount(getSeededIdentity("tomas"), NORTHFIELD, 30);
      await waitForText(t("assistant:quotaExhausted"));
      await capture("quotaExhausted");
    },
  },
];
