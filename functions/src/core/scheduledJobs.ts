import { onSchedule } from "firebase-functions/scheduler";
import { firestore } from "./firebase";

type UniversityJob = (universityId: string, now: number) => Promise<void>;

/** Runs `runJob` for every university on `schedule`. One university's failure stops no other. */
export function createScheduledJob(schedule: string, runJob: UniversityJob) {
  return onSchedule({ schedule, timeoutSeconds: 540 }, async () => {
    const universities = await firestore.collection("universities").select().get();
    const results = await Promise.allSettled(
      universities.docs.map((university) => runJob(university.id, Date.now())),
    );
    const errors = results.flatMap((result) => (result.status === "rejected" ? result.reason : []));
    if (errors.length > 0) {
      throw new AggregateError(errors, `the job failed for ${errors.length} universities`);
    }
  });
}
