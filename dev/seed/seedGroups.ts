import { DAY_MS, MINUTE_MS } from "@domain/time";
import { writeConversation, writeMessage, writeReceipt, writeSystemMessage } from "./chatWriters";
import { getSeededIdentity } from "./students";

interface SeedGroup {
  id: string;
  title: string;
  adminHandle: string;
  otherHandles: string[];
  /** Sender, minutes ago and text. */
  messages: [string, number, string][];
  /** How many minutes ago each member last read the group, and last received from it. */
  receipts: Record<string, [readAgo: number, deliveredAgo: number]>;
}

const GROUPS: SeedGroup[] = [
  {
    id: "group-flat-12",
    title: "Flat 12",
    adminHandle: "maya",
    otherHandles: ["liwei", "kwame", "hana", "sofia", "omar"],
    messages: [
      ["hana", 1560, "The basil on the windowsill is an experiment. Please stop eating it."],
      ["omar", 1556, "In my defence, the experiment was delicious"],
      ["kwame", 352, "Drum practice from 6 to 7 tonight. Apologies in advance."],
      ["sofia", 345, "Flat dinner on Sunday? I'll make my nonna's lasagne"],
      ["maya", 338, "Yes! I'll do garlic bread and the washing up"],
      ["liwei", 322, "Who took my oat milk"],
    ],
    receipts: {
      maya: [320, 320],
      liwei: [320, 320],
      sofia: [330, 320],
      hana: [300, 300],
      kwame: [350, 320],
      omar: [1500, 1500],
    },
  },
  {
    id: "group-bouldering",
    title: "Bouldering crew",
    adminHandle: "jonas",
    otherHandles: ["maya", "amara", "chloe"],
    messages: [
      ["jonas", 3000, "They've reset the overhang. The pink one is evil."],
      ["maya", 2994, "Thursday at 5? I need revenge on the last pink one"],
      ["chloe", 2940, "In. Bringing chalk and moral support."],
    ],
    receipts: { maya: [2900, 2900], jonas: [2900, 2900], chloe: [2900, 2900], amara: [2800, 2800] },
  },
];

async function seedGroup({ id, title, adminHandle, ...group }: SeedGroup, now: number) {
  const getTime = (minutesAgo: number) => now - minutesAgo * MINUTE_MS;
  const createdAt = now - 9 * DAY_MS;
  const conversation = await writeConversation(
    [getSeededIdentity(adminHandle), ...group.otherHandles.map(getSeededIdentity)],
    { id, type: "group", title, createdAt },
  );
  await Promise.all([
    writeSystemMessage(
      conversation,
      adminHandle,
      { type: "groupCreated" },
      { id: `${id}-created`, sentAt: createdAt },
    ),
    ...group.messages.map(([handle, minutesAgo, text], index) =>
      writeMessage(conversation, getSeededIdentity(handle), text, {
        id: `${id}-${index}`,
        sentAt: getTime(minutesAgo),
      }),
    ),
    ...Object.entries(group.receipts).map(([handle, [readAgo, deliveredAgo]]) =>
      writeReceipt(id, handle, getTime(readAgo), getTime(deliveredAgo)),
    ),
  ]);
}

export async function seedGroups(now: number): Promise<void> {
  await Promise.all(GROUPS.map((group) => seedGroup(group, now)));
}
