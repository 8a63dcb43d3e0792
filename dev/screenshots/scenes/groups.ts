import { getPairId } from "@domain/friends/relationship";
import { createTestIdentity } from "../../accounts/testLogin";
import { firestore } from "../../../functions/src/core/firebase";
import { writeConversation, writeMessage } from "../../seed/chatWriters";
import { getSeededIdentity } from "../../seed/students";
import { playWhileSuspended } from "../playWhileSuspended";
import type { Scene } from "../scene";

const FLAT_PATH = "/chats/group-flat-12";
const ZARA = getSeededIdentity("zara");
const NOAH = getSeededIdentity("noah");

function setMessagePolicy(userId: string, messagePolicy: string) {
  return firestore.doc(`users/${userId}`).update({ messagePolicy });
}

export const scenes: Scene[] = [
  {
    name: "group-new",
    login: "maya",
    path: "/groups/new",
    async play({ page, capture, press, waitForText, t }) {
      await waitForText("Amara Okafor");
      await capture("start");
      await press(/Amara Okafor/);
      await press(/Chloé Martin/);
      await capture("selected");
      await page.getByLabel(t("people:search.label")).fill("noah");
      await press(/Noah Williams/);
      await press(t("groups:create.continue", { count: 3 }));
      await page.getByLabel(t("groups:name.label")).fill("Pub quiz team");
      await capture("name");
      await setMessagePolicy("noah", "friends");
      await press(t("groups:create.submit"));
      await waitForText(t("groups:failures.unreachable", { name: "Noah Williams" }));
      await setMessagePolicy("noah", "everyone");
      await capture("refused");
    },
  },
  {
    name: "group-info",
    login: "maya",
    path: `${FLAT_PATH}/info`,
    async play({ capture, press, waitForText, setOnline, t }) {
      await waitForText("Li Wei");
      await capture("admin");
      await press(new RegExp(t("groups:info.rename")));
      await capture("rename");
      await press(t("actions.back"));
      await press(new RegExp(t("groups:add.title")));
      await press(/Amara Okafor/);
      await capture("add");
      await press(t("actions.back"));
      await press(/Li Wei/);
      await capture("member");
      await press(new RegExp(t("groups:member.remove")));
      await capture("remove");
      await press(t("actions.cancel"));
      await setOnline(false);
      await press(new RegExp(t("groups:leave.action")));
      await capture("leave");
    },
  },
  {
    name: "group-suspended",
    login: "maya",
    path: `${FLAT_PATH}/info`,
    play: ({ page, capture, press, waitForText }) =>
      playWhileSuspended("maya", async () => {
        await waitForText("Li Wei");
        await capture("info");
        await page.goto("/groups/new");
        await press(/Amara Okafor/);
        await capture("new");
      }),
  },
  {
    name: "group-plan",
    login: "zara",
    path: "/chats/plan-stats-revision",
    async play({ page, capture, press, waitForText, t }) {
      await waitForText("I booked room 2B");
      await capture("chat");
      await press(/^Stats revision/);
      await waitForText(t("groups:info.openPlan"));
      await capture("info");
      await page.getByText(t("groups:info.planMembers")).scrollIntoViewIfNeeded();
      await capture("members");
    },
  },
  {
    name: "group-outsider",
    login: "finn",
    path: `${FLAT_PATH}/info`,
    async play({ capture, waitForText, t }) {
      await waitForText(t("groups:notMember.title"));
      await capture("locked");
    },
  },
  {
    name: "group-chat",
    login: "maya",
    path: FLAT_PATH,
    async play({ longPressText, capture, press, waitForText, t }) {
      await waitForText("Who took my oat milk");
      await longPressText("garlic bread");
      await press(new RegExp(t("chats:menu.readBy")));
      await waitForText(t("groups:readBy.read", { total: 3 }));
      await capture("read-by");
    },
  },
  {
    name: "safety-number",
    login: "maya",
    path: `${FLAT_PATH}/safety/liwei`,
    async play({ capture, press, waitForText, t }) {
      await waitForText("Li Wei");
      await capture("unverified");
      await press(t("groups:safetyNumber.verify"));
      await capture("verified");
    },
  },
  {
    name: "safety-number-changed",
    login: "zara",
    path: `/chats/${getPairId("zara", "noah")}`,
    async prepare() {
      const conversation = await writeConversation([ZARA, NOAH]);
      await writeMessage(conversation, NOAH, "Picking up my new phone at four", { id: "phone" });
    },
    async play({ capture, press, waitForText, t }) {
      await press(/^Noah Williams/);
      await press(new RegExp(t("chats:menu.safetyNumber")));
      await press(t("groups:safetyNumber.verify"));
      await press(t("actions.back"));
      await writeConversation([ZARA, createTestIdentity({ ...NOAH, deviceId: "noah-new-phone" })]);
      await waitForText(t("groups:safetyNumber.changed"));
      await capture("chat");
      await press(t("groups:safetyNumber.compare"));
      await capture("number");
      await firestore.doc(`conversations/${getPairId("zara", "noah")}`).update({ deviceKeys: {} });
      await waitForText(t("groups:safetyNumber.noKeys"));
      await capture("no-keys");
    },
  },
];
