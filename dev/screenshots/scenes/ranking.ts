import { FieldValue } from "firebase-admin/firestore";
import { firestore } from "../../../functions/src/core/firebase";
import type { Scene } from "../scene";

function changeBalance(userId: string, amount: number) {
  return firestore.doc(`accounts/${userId}`).update({ tokenBalance: FieldValue.increment(amount) });
}

export const scenes: Scene[] = [
  {
    name: "ranking",
    login: "maya",
    path: "/ranking",
    async play({ capture, page, press, waitForText, t }) {
      await waitForText("Tomás");
      await capture("week");
      await press(t("tokens:history.title"));
      await waitForText(t("tokens:awards.daily_open.event"));
      await capture("history");
      // The celebration outlasts the capture only if the page's timers are stopped.
      await page.evaluate("window.setTimeout = () => 0");
      await changeBalance("maya", 5);
      await page.getByText(t("tokens:earned", { count: 5 }), { exact: true }).waitFor();
      await capture("celebration").finally(() => changeBalance("maya", -5));
    },
  },
  {
    name: "ranking-small",
    login: "elena",
    path: "/ranking",
    async play({ capture, press, setOnline, waitForText, t }) {
      await waitForText("Marcus");
      await capture("week");
      await setOnline(false);
      await press(t("tokens:ranking.allTime"));
      await capture("offline-loading");
    },
  },
];
