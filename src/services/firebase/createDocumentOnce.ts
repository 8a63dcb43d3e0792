import { getDoc, setDoc, type DocumentData, type DocumentReference } from "firebase/firestore";
import { PermanentFailure } from "../queue/queueTypes";
import { catchDenial } from "./catchDenial";

/**
 * Creates a document from the write queue, and resolves to false if it already existed. The rules
 * deny a repeated create, so a denial is final only when the document is not there.
 */
export async function createDocumentOnce(
  reference: DocumentReference,
  fields: DocumentData,
): Promise<boolean> {
  if ((await catchDenial(setDoc(reference, fields))) !== null) return true;
  if ((await catchDenial(getDoc(reference)))?.exists()) return false;
  throw new PermanentFailure("forbidden", `the rules denied creating ${reference.path}`);
}
