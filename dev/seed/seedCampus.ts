import { firestore } from "../../functions/src/core/firebase";
import { retryClosedTransactions } from "../backend/retryClosedTransactions";
import { seedAttachments } from "./seedAttachments";
import { seedAvatars } from "./seedAvatars";
import { seedCalls } from "./seedCalls";
import { seedChats } from "./seedChats";
import { seedFriendships } from "./seedFriendships";
import { seedGroups } from "./seedGroups";
import { seedNotifications } from "./seedNotifications";
import { seedPlans } from "./seedPlans";
import { seedPosts } from "./seedPosts";
import { seedProfiles } from "./seedProfiles";
import { seedRanking } from "./seedRanking";
import { seedReports } from "./seedReports";
import { seedStories } from "./seedStories";
import { seedUsers } from "./seedUsers";

/** In order: a step may use what the earlier ones wrote. */
const SEED_STEPS: ((now: number) => Promise<void>)[] = [
  seedUsers,
  seedAvatars,
  seedProfiles,
  seedFriendships,
  seedPosts,
  seedStories,
  seedPlans,
  seedChats,
  seedGroups,
  seedAttachments,
  seedCalls,
  seedRanking,
  seedReports,
  seedNotifications,
];

async function seedCampus(): Promise<void> {
  retryClosedTransactions(firestore);
  const now = Date.now();
  for (const runStep of SEED_STEPS) await runStep(now);
  // The clients that some steps sign in would keep the process alive.
  process.exit(0);
}

void seedCampus();
