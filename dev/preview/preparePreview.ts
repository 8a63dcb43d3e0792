import type { AppServices } from "@/services/AppServices";
import { loadIdentity } from "@/services/session/identity";
import { storeTestLogin } from "../accounts/testLogin";
import { getSeededIdentity } from "../seed/students";

/** Gives the page a phone's width, and text fields a phone's look. */
const PREVIEW_STYLES = `
  body { background: #D8D4CC; }
  #root { max-width: 430px; margin: 0 auto; overflow: hidden; }
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  * { scrollbar-width: none; }
`;

/** Styles the page, and signs in the seeded user that a screenshot scene names in `window.name`. */
export async function preparePreview(services: AppServices): Promise<void> {
  document.head.append(
    Object.assign(document.createElement("style"), { textContent: PREVIEW_STYLES }),
  );
  const handle = /^login:(\w+)$/.exec(window.name)?.[1];
  if (handle && !(await loadIdentity(services)))
    await storeTestLogin(services, getSeededIdentity(handle));
}
