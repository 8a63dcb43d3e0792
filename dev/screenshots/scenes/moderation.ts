import { firestore } from "../../../functions/src/core/firebase";
import { deleteMatchingDocuments } from "../../../functions/src/core/deleteMatchingDocuments";
import type { Scene } from "../scene";
import { failListeners, holdListeners } from "../sceneListeners";

export const scenes: Scene[] = [
  {
    name: "moderation-queue",
    login: "ruth",
    path: "/moderation",
    async play({ capture, page, press, waitForText, t }) {
      await waitForText(t("moderation:queue.autoHidden"));
      await capture("full");
      await page.getByText("The drums", { exact: false }).scrollIntoViewIfNeeded();
      await capture("scrolled");
      await press(t("moderation:queue.takeAction"));
      await capture("actions");
      await press(new RegExp(`^${t("moderation:decisions.suspendForWeek.label")}`));
      await capture("confirm");
      await press(t("actions.cancel"));
      await press(t("moderation:queue.history"));
      await waitForText(/Ruth Adeyemi/);
      await capture("history");
    },
  },
  {
    name: "moderation-failure",
    login: "ruth",
    path: "/profile",
    async play({ capture, page, press, waitForText, t }) {
      await waitForText("Student Services");
      await capture("profile");
      await failListeners(page, "moderationActions");
      await press(t("moderation:queue.title"));
      await press(t("moderation:queue.history"));
      await waitForText(t("actions.retry"));
      await capture("error");
    },
  },
  {
    name: "moderation-uncached",
    login: "ruth",
    path: "/profile",
    async play({ capture, page, press, setOnline, waitForText, t }) {
      await waitForText(t("moderation:queue.title"));
      await holdListeners(page, /reportEvidence/);
      await press(t("moderation:queue.title"));
      await capture("loading");
      await setOnline(false);
      await capture("offline");
    },
  },
  {
    name: "moderation-empty",
    login: "marcus",
    path: "/moderation",
    async play({ capture, press, waitForText, t }) {
      await waitForText(t("moderation:queue.forbidden.title"));
      await capture("forbidden");
      const account = firestore.doc("accounts/marcus");
      await account.update({ role: "moderator" });
      try {
        await waitForText(t("moderation:queue.empty.title"));
        await capture("clear");
        await press(t("moderation:queue.history"));
        await waitForText(t("moderation:history.empty.title"));
        await capture("history");
      } finally {
        await account.update({ role: "member" });
      }
    },
  },
  {
    name: "report",
    login: "elena",
    path: "/people/marcus",
    async play({ capture, press, setOnline, waitForText, t }) {
      await press(t("actions.more"));
      await press(t("actions.report"));
      await press(new RegExp(`^${t("moderation:reasons.harassment.title")}`));
      await capture("form");
      await setOnline(false);
      await press(t("moderation:report.submit"));
      await waitForText(t("failures.offline"));
      await capture("offline");
      await setOnline(true);
      await press(t("moderation:report.submit"));
      await waitForText(t("moderation:report.sent.title"));
      await capture("sent");
      for (const path of ["reports", "reportEvidence"]) {
        await deleteMatchingDocuments(
          firestore.collection(path).where("universityId", "==", "lakeside"),
        );
      }
    },
  },
  {
    name: "report-message",
    login: "ines",
    path: "/chats/felix_ines",
    async play({ capture, press, waitForText, t }) {
      await waitForText(/in my film/);
      await press(/\d:\d\d/);
      await press(t("actions.report"));
      await press(t("moderation:report.submit"));
      await waitForText(t("moderation:report.reasonRequired"));
      await capture("invalid");
    },
  },
];
