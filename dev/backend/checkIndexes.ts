import { z } from "zod";
import indexFile from "../../firestore.indexes.json";
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from "../ports";

// The emulator runs every query without an index, and production refuses one that has none.

const fieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});
type Field = z.infer<typeof fieldSchema>;

const usageSchema = z.object({
  reports: z
    .array(
      z.object({
        index: z.object({ name: z.string(), queryScope: z.string(), fields: z.array(fieldSchema) }),
      }),
    )
    .default([]),
});

/** Queried only by equality, on fields named after the search words. Single-field indexes serve that. */
const EQUALITY_ONLY_COLLECTION = "userSearchEntries";

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: Field[];
}

function formatIndex({ collectionGroup, queryScope, fields }: Index): string {
  const fieldTexts = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return `${collectionGroup} (${queryScope}): ${fieldTexts.join(", ")}`;
}

function listDeclaredIndexes(): Index[] {
  const singleFieldIndexes = indexFile.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  return [...indexFile.indexes, ...singleFieldIndexes];
}

/** Firestore indexes each field of a collection by itself, unless an override replaces that. */
function isAutomatic({
  collectionGroup,
  queryScope,
  fields: [field, ...otherFields],
}: Index): boolean {
  if (!field || collectionGroup === EQUALITY_ONLY_COLLECTION) return true;
  const isOverridden = indexFile.fieldOverrides.some(
    (override) =>
      override.collectionGroup === collectionGroup && override.fieldPath === field.fieldPath,
  );
  return queryScope === "COLLECTION" && otherFields.length === 0 && !isOverridden;
}

/** The indexes that queries on this backend have used and firestore.indexes.json lacks. */
export async function listMissingIndexes(portOffset: number): Promise<string[]> {
  const project = `projects/${PROJECT_ID}`;
  const origin = `http://${LOOPBACK_HOST}:${getPorts(portOffset).firestore}`;
  const response = await fetch(
    `${origin}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const declaredIndexes = new Set(listDeclaredIndexes().map(formatIndex));
  return usageSchema
    .parse(await response.json())
    .reports.map(({ index }) => ({
      collectionGroup: index.name.split("/").at(-3) ?? "",
      queryScope: index.queryScope,
      fields: index.fields.filter((field) => field.fieldPath !== "__name__"),
    }))
    .filter((index) => !isAutomatic(index))
    .map(formatIndex)
    .filter((index) => !declaredIndexes.has(index));
}
