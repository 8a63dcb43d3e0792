import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Session } from "./session";

interface PersistedStore<State> {
  store: StoreApi<State>;
  /** Resolves once `store` holds the stored state. Await it before changing the state. */
  loaded: Promise<void>;
  /** Resolves to false when the storage is full. The state then lasts for this run only. */
  save(): Promise<boolean>;
}

/** A store that the cache never evicts, for small state that must outlast a restart. */
export function createPersistedStore<State extends object>(
  session: Session,
  cacheKey: string,
  schema: z.ZodType<State>,
  initialState: State,
  toStoredState = (state: State) => state,
): PersistedStore<State> {
  const store = createStore<State>(() => initialState);
  return {
    store,
    loaded: session.cache.read(cacheKey, schema).then((state) => state && store.setState(state)),
    save: () =>
      session.cache.writeDurable(cacheKey, toStoredState(store.getState())).then(
        () => true,
        () => false,
      ),
  };
}
