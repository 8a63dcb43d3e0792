import { purgeAssistantData } from "../../../functions/src/assistant/purge";
import { setQuestionCount } from "../../../test/support/assistantFactories";
import { getSeededIdentity, NORTHFIELD } from "../../seed/students";
import { FIRESTORE_LISTEN_URL, type Scene } from "../scene";
import { failListeners, holdListeners } from "../sceneListeners";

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
      await page.route(/askAssistant/, () => undefined);
      await press(t("assistant:suggestions.friday"));
      await capture("thinking");
      await press(t("assistant:stop"));
      await capture("stopped");
      await page.unroute(/askAssistant/);
      await press(t("actions.retry"));
      await waitForText(t("assistant:copy"));
      await capture("answer");
      await press(t("assistant:clear.label"));
      await capture("clear");
      await press(t("actions.cancel"));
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
  {
    name: "assistant-history",
    login: "finn",
    path: "/assistant",
    prepare: (page) => holdListeners(page, /assistantTurns/),
    async play({ page, t, capture, waitForText }) {
      await page.getByRole("progressbar").last().waitFor();
      await capture("loading");
      await page.unroute(FIRESTORE_LISTEN_URL);
      await failListeners(page, "assistantTurns");
      await page.reload();
      await waitForText(t("actions.retry"));
      await capture("error");
    },
  },
];
