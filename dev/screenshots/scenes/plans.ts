import type { Page } from "playwright-core";
import { firestore } from "../../../functions/src/core/firebase";
import { NORTHFIELD } from "../../seed/students";
import { playWhileSuspended } from "../playWhileSuspended";
import type { Scene, SceneContext } from "../scene";
import { failListeners, holdListeners } from "../sceneListeners";
import { createUnloadedScene } from "../unloadedScene";

async function grantLocation(page: Page): Promise<void> {
  const { lat: latitude, lng: longitude } = NORTHFIELD.campusCenter;
  await page.context().grantPermissions(["geolocation"]);
  await page.context().setGeolocation({ latitude, longitude });
}

async function scrollToText({ page }: SceneContext, text: string): Promise<void> {
  const element = page.getByText(text, { exact: true }).filter({ visible: true }).last();
  await element.evaluate((node) => node.scrollIntoView({ block: "center" }));
}

/** Opens a plan from the list, captures it and goes back. */
async function captureDetail(context: SceneContext, title: string, stateName: string) {
  await context.press(new RegExp(title));
  await context.waitForText(context.t("plans:detail.host"));
  await context.capture(stateName);
  await context.press(context.t("actions.back"));
}

function createLinkScene(planId: string, stateName: string): Scene {
  return {
    name: `plans-${stateName}`,
    login: "maya",
    path: `/plans/${planId}`,
    async play({ capture, waitForText, t }) {
      await waitForText(t(stateName === "missing" ? "plans:notFound.title" : "plans:detail.host"));
      await capture("detail");
    },
  };
}

export const scenes: Scene[] = [
  {
    name: "plans-list",
    login: "maya",
    path: "/plans",
    prepare: grantLocation,
    async play(context) {
      const { capture, press, setOnline, waitForText, t } = context;
      await waitForText("Pickup game");
      await capture("full");
      await captureDetail(context, "Rooftop social", "detail-open");
      await captureDetail(context, "Stats revision", "detail-going");
      await captureDetail(context, "Open mic night", "detail-full");
      await scrollToText(context, "Plant swap");
      await capture("scrolled");
      await captureDetail(context, "Paella night", "detail-friends");
      await press(t("plans:filters.nearby"));
      await press(t("plans:categories.sport"));
      await waitForText("Pickup game");
      await capture("nearby");
      await press(t("plans:categories.other"));
      await waitForText(t("plans:empty.category.title"));
      await capture("no-match");
      await press(t("plans:filters.all"));
      await press(t("plans:filters.going"));
      await waitForText("Bouldering for beginners");
      await setOnline(false);
      await capture("going-offline");
    },
  },
  {
    name: "plans-host",
    login: "maya",
    path: "/plans/bouldering",
    async play(context) {
      const { capture, page, press, waitForText, t } = context;
      await waitForText(t("plans:detail.host"));
      await capture("detail");
      await scrollToText(context, t("plans:detail.seeEveryone"));
      await capture("attendees-preview");
      await press(t("plans:detail.seeEveryone"));
      await capture("attendees");
      await press(t("actions.back"));
      await press(t("actions.more"));
      await capture("menu");
      await press(t("plans:cancel.label"));
      await capture("cancel");
      await press(t("plans:cancel.dismiss"));
      await press(t("actions.more"));
      await press(t("plans:actions.edit"));
      await capture("edit");
      await page.getByLabel(t("plans:form.capacity")).fill("2");
      await press(t("plans:form.edit.submit"));
      await scrollToText(context, t("plans:form.visibility"));
      await capture("edit-invalid");
    },
  },
  {
    name: "plans-empty",
    login: "elena",
    path: "/plans",
    async play({ capture, page, press, setOnline, waitForText, t }) {
      await waitForText(t("plans:empty.all.title"));
      await capture("list");
      await setOnline(false);
      await press(t("plans:filters.going"));
      await capture("offline");
      await press(t("plans:filters.all"));
      await press(t("plans:actions.create"));
      await capture("form");
      await press(t("plans:form.create.submit"));
      await waitForText(t("plans:form.hasIssues"));
      await capture("form-invalid");
      await page.getByLabel(t("plans:form.title"), { exact: true }).fill("Sunrise swim");
      await page.getByLabel(t("plans:form.placeName"), { exact: true }).fill("Boathouse jetty");
      await press(t("plans:categories.sport"));
      await press(t("plans:form.create.submit"));
      await waitForText(t("plans:status.queued"));
      await capture("queued");
    },
  },
  {
    name: "plans-draft",
    login: "marcus",
    path: "/plans",
    async play({ capture, page, press, setOnline, waitForText, t }) {
      await press(t("plans:actions.create"));
      await page.getByLabel(t("plans:form.title"), { exact: true }).fill("Dawn paddle");
      await page.getByLabel(t("plans:form.placeName"), { exact: true }).fill("North shore");
      await waitForText(t("plans:form.pin.campus"));
      await setOnline(false);
      await press(t("plans:form.create.submit"));
      await waitForText(t("plans:status.queued"));
      // A suspension makes the rules deny the queued plan.
      await playWhileSuspended("marcus", async () => {
        await setOnline(true);
        await waitForText(t("plans:status.draft"));
        await capture("suspended");
      });
    },
  },
  {
    name: "plans-unloaded",
    login: "maya",
    path: "/plans",
    prepare: (page) => failListeners(page, "planEntries"),
    async play({ capture, page, press, waitForText, t }) {
      await waitForText(t("actions.retry"));
      await capture("failed");
      await holdListeners(page, /planEntries/);
      await press(t("actions.retry"));
      await capture("loading");
    },
  },
  {
    name: "plans-hidden",
    login: "maya",
    path: "/plans/bouldering",
    async play({ capture, waitForText, t }) {
      const plan = firestore.doc("plans/bouldering");
      await plan.update({ hidden: true });
      try {
        await waitForText(t("plans:detail.hidden"));
        await capture("detail");
      } finally {
        await plan.update({ hidden: false });
      }
    },
  },
  createUnloadedScene("plans-unloaded-detail", "plans/bouldering", "description"),
  createLinkScene("lawn-cinema", "cancelled"),
  createLinkScene("pub-quiz", "past"),
  createLinkScene("no-such-plan", "missing"),
];
