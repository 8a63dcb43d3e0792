import { getLinkingURL } from "expo-linking";
import { addCleanup } from "./cleanup";
import { renderApp } from "./renderApp";

/** Like `renderApp`, launched by the link `quadside://{path}`. */
export function renderAppAt(path: string, ...[user, options]: Parameters<typeof renderApp>) {
  jest.mocked(getLinkingURL).mockReturnValue(`quadside://${path}`);
  addCleanup(() => jest.mocked(getLinkingURL).mockReturnValue(null));
  return renderApp(user, options);
}
