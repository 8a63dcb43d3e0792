import { getDoc, setDoc, type DocumentData, type DocumentReference } from "firebase/firestore";
import { PermanentFailure } from "../queue/queueTypes";
import { getFailureReason } from "./failureReason";

async function isReadable(reference: DocumentReference): Promise<boolean> {
  try {
    return (await getDoc(reference)).exists();
  } catch (error) {
    if (getFailureReason(error) === "forbidden") return false;
    throw error;
  }
}

/**
 * Creates a document from the write queue, and resolves to false if it already existed. The rules
 * deny a repeated create, so a denial is final only when the document is not there.
 */
export async function createDocumentOnce(
  reference: DocumentReference,
  fields: DocumentData,
): Promise<boolean> {
  try {
    await setDoc(reference, fields);
    return true;
  } catch (error) {
    if (getFailureReason(error) !== "forbidden") throw error;
    if (await isReadable(reference)) return false;
    throw new PermanentFailure("forbidden", `the rules denied creating ${reference.path}`);
  }
}
