import { createScheduledJob } from "../core/scheduledJobs";
import { removeExpiredStories } from "./removeExpiredStories";

export function createStoriesFunctions() {
  return { removeExpiredStories: createScheduledJob("every 15 minutes", removeExpiredStories) };
}
