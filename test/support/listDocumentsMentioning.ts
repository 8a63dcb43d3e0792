import { getBackendAddress } from "../../dev/backend/environment";
import { PROJECT_ID } from "../../dev/ports";

/** The path of every document, in any collection, whose path or fields contain one of `texts`. */
export async function listDocumentsMentioning(texts: string[]): Promise<string[]> {
  const { host, ports } = getBackendAddress();
  const root = `projects/${PROJECT_ID}/databases/(default)/documents`;
  // The Admin SDK has no query across all collections; the REST API has.
  const response = await fetch(`http://${host}:${ports.firestore}/v1/${root}:runQuery`, {
    method: "POST",
    headers: { authorization: "Bearer owner" },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  if (!response.ok) throw new Error(`runQuery returned ${response.status}`);
  const results: { document?: { name: string } }[] = await response.json();
  return results.flatMap(({ document }) => {
    const json = JSON.stringify(document ?? {});
    const isMentioned = texts.some((text) => json.includes(text));
    return document && isMentioned ? document.name.slice(root.length + 1) : [];
  });
}
