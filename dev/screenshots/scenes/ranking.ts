import { FieldValue } from "firebase-admin/firestore";
import { ALL_TIME_PERIOD, getRankingPath, getWeekPeriod } from "@domain/tokens/ranking";
import { firestore } from "../../../functions/src/core/firebase";
import { rebuildLeaders } from "../../../functions/src/tokens/scores";
import { LAKESIDE } from "../../seed/students";
import { playWhileMalformed } from "../playWhileMalformed";
import type { Scene, SceneContext } from "../scene";
import { failListeners, holdListeners } from "../sceneListeners";

const AWARD_INTERVAL_MS = 1000;

/** Each rise of the balance extends the celebration, so that it outlasts the capture. */
async function captureCelebration({ capture, waitForText }: SceneContext): Promise<void> {
  const account = firestore.doc("accounts/maya");
  const tokenBalance: number = (await account.get()).get("tokenBalance");
  const raiseBalance = () => account.update({ tokenBalance: FieldValue.increment(5) });
  const timer = setInterval(() => void raiseBalance(), AWARD_INTERVAL_MS);
  try {
    await waitForText(/^\+\d+ \w+$/);
    await capture("celebration");
  } finally {
    clearInterval(timer);
    await account.update({ tokenBalance });
  }
}

export const scenes: Scene[] = [
  {
    name: "ranking",
    login: "maya",
    path: "/ranking",
    async play(context) {
      const { capture, press, waitForText, t } = context;
      await waitForText("Tomás");
      await capture("week");
      await press(t("tokens:history.title"));
      await waitForText(t("tokens:awards.daily_open.event"));
      await capture("history");
      await captureCelebration(context);
    },
  },
  {
    name: "ranking-unloaded",
    login: "maya",
    path: "/ranking",
    prepare: (page) => failListeners(page, "tokenEvents"),
    async play({ capture, page, press, waitForText, t }) {
      await press(t("tokens:history.title"));
      await waitForText(t("actions.retry"));
      await page.getByText(t("actions.retry")).scrollIntoViewIfNeeded();
      await capture("history-failed");
      await press(t("actions.back"));
      await holdListeners(page, /rankings/);
      await press(t("tokens:ranking.allTime"));
      await capture("loading");
    },
  },
  {
    name: "ranking-small",
    login: "elena",
    path: "/ranking",
    async play({ capture, press, setOnline, waitForText, t }) {
      await waitForText("Marcus");
      await capture("week");
      const week = getWeekPeriod(Date.now(), LAKESIDE.timeZone);
      const ranking = firestore.doc(getRankingPath(LAKESIDE.id, week));
      await ranking.set({ leaders: [] });
      await waitForText(t("tokens:ranking.emptyWeek"));
      await capture("empty").finally(() => rebuildLeaders(ranking));
      await setOnline(false);
      await press(t("tokens:ranking.allTime"));
      await capture("offline");
      await playWhileMalformed(
        getRankingPath(LAKESIDE.id, ALL_TIME_PERIOD),
        "leaders",
        async () => {
          await setOnline(true);
          await waitForText(t("actions.retry"));
          await capture("failed");
        },
      );
    },
  },
];
