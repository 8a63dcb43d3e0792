import type { CallKind } from "@domain/calls/call";
import type { Conversation } from "@domain/chats/conversation";
import { getPairId } from "@domain/friends/relationship";
import { enterCall, type ActiveCall } from "@/features/calls/activeCall";
import { createFakeCallMedia } from "../../../test/fakes/callMedia";
import { moveRingDeadlineToNow, readLatestCall } from "../../../test/support/callFactories";
import { deleteStoredMessages } from "../../../test/support/chatFactories";
import { openHeadlessSession } from "../../headless/headlessServices";
import { writeConversation } from "../../seed/chatWriters";
import { getSeededIdentity } from "../../seed/students";
import type { Scene } from "../scene";

// Hana takes these calls, so that Maya's chats stay as the seed left them.

const DIRECT_ID = getPairId("hana", "omar");
const GROUP_ID = "greenhouse-crew";
const GROUP_HANDLES = ["omar", "sofia", "kwame", "zara"];

/** Writes Hana's chat with `handles`, without the calls of an earlier run. */
async function writeChat(handles: string[], fields?: Partial<Conversation>): Promise<void> {
  const others = handles.map(getSeededIdentity);
  const { id } = await writeConversation([getSeededIdentity("hana"), ...others], fields);
  await deleteStoredMessages(id);
}

async function joinCall(handle: string, conversationId: string, kind: CallKind) {
  const session = await openHeadlessSession(getSeededIdentity(handle));
  const target = { conversationId, kind, title: null, partnerId: null };
  return enterCall(session, createFakeCallMedia(), target);
}

function muteCall(activeCall: ActiveCall | undefined): void {
  activeCall?.store.getState().controls?.toggleMute();
}

export const scenes: Scene[] = [
  {
    name: "call",
    login: "hana",
    path: `/chats/${DIRECT_ID}`,
    prepare: () => writeChat(["omar"]),
    async play({ page, capture, press, waitForText, setOnline, t }) {
      await press(t("calls:start.audio"));
      await waitForText(t("calls:phases.ringing"));
      await capture("ringing");
      await moveRingDeadlineToNow((await readLatestCall(DIRECT_ID)).id);
      await waitForText(t("calls:endReasons.missed"));
      await capture("missed");

      await press(t("calls:callAgain"));
      const omar = await joinCall("omar", DIRECT_ID, "audio");
      await page.getByRole("timer").waitFor();
      muteCall(omar);
      await page.getByRole("switch", { name: t("calls:controls.speaker") }).click();
      await waitForText(t("calls:muted"));
      await capture("audio");

      await page.getByRole("switch", { name: t("calls:controls.camera") }).click();
      muteCall(omar);
      await omar.store.getState().controls?.toggleCamera();
      await page.getByTestId("video-remote").waitFor();
      await capture("video");
      await press(t("calls:minimize"));
      await capture("minimised");
      await press(t("calls:returnToCall"));
      await press(t("calls:controls.hangUp"));
      await page.getByRole("button", { name: t("calls:start.video") }).waitFor();

      await press(t("calls:start.video"));
      await waitForText(t("calls:phases.ringing"));
      await capture("video-ringing");
      await setOnline(false);
      await capture("offline");
      await setOnline(true);
      await moveRingDeadlineToNow((await readLatestCall(DIRECT_ID)).id);
      await waitForText(t("calls:endReasons.missed"));
      await press(t("actions.close"));

      const caller = await joinCall("omar", DIRECT_ID, "video");
      await waitForText(t("calls:incoming.video"));
      await capture("incoming");
      caller.hangUp();
      await page.getByText(t("calls:incoming.video")).waitFor({ state: "hidden" });
    },
  },
  {
    name: "call-permission",
    login: "hana",
    path: `/chats/${DIRECT_ID}?refuse=microphone`,
    prepare: () => writeChat(["omar"]),
    async play({ page, capture, press, waitForText, t }) {
      await press(t("calls:start.audio"));
      await waitForText(t("calls:endReasons.microphoneDenied"));
      await capture("microphone");

      await page.goto(`/chats/${DIRECT_ID}?refuse=camera`);
      await press(t("calls:start.video"));
      await waitForText(t("calls:phases.ringing"));
      await capture("camera");
      await moveRingDeadlineToNow((await readLatestCall(DIRECT_ID)).id);
      await waitForText(t("calls:endReasons.missed"));
    },
  },
  {
    name: "group-call",
    login: "hana",
    path: `/chats/${GROUP_ID}`,
    async prepare() {
      await writeChat(GROUP_HANDLES, { id: GROUP_ID, type: "group", title: "Greenhouse crew" });
    },
    async play({ page, capture, press, waitForText, t }) {
      await page.getByRole("button", { name: t("calls:start.audio") }).waitFor();
      const members: ActiveCall[] = [];
      for (const handle of GROUP_HANDLES) {
        members.push(await joinCall(handle, GROUP_ID, handle === "sofia" ? "video" : "audio"));
      }
      await waitForText(t("calls:incoming.from", { name: "Omar Haddad" }));
      await capture("incoming");
      await press(t("calls:incoming.decline"));
      await waitForText(t("calls:join"));
      await capture("joinable");
      await press(t("calls:join"));
      muteCall(members[0]);
      await page.getByTestId("video-remote").waitFor();
      await waitForText("Zara Ahmed");
      await capture("live");
      members.forEach((member) => member.hangUp());
      await waitForText(t("calls:endReasons.completed"));
    },
  },
];
