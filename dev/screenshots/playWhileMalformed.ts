import { firestore } from "../../functions/src/core/firebase";

/**
 * Runs `play` while the document at `documentPath` cannot be loaded, because `fieldName` does not
 * match its schema. A denial would not do: a denied document looks like a missing one.
 */
export async function playWhileMalformed(
  documentPath: string,
  fieldName: string,
  play: () => Promise<void>,
): Promise<void> {
  const reference = firestore.doc(documentPath);
  const value: unknown = (await reference.get()).get(fieldName);
  await reference.update({ [fieldName]: { isMalformed: true } });
  try {
    await play();
  } finally {
    await reference.update({ [fieldName]: value });
  }
}
