import { useEffect, useEffectEvent, useState } from "react";
import type { MediaReference, Rendition } from "@domain/media/mediaReference";
import { SECOND_MS } from "@domain/time";
import { useSession } from "@/hooks/contexts";
import {
  evictMedia,
  getCacheName,
  getMediaUri,
  getCachedMediaUri,
} from "@/services/media/downloadMedia";

const RETRY_DELAYS_MS = [2 * SECOND_MS, 4 * SECOND_MS, 8 * SECOND_MS];

interface LoadState {
  /** The file that this state is about. A recycled list cell gets another. */
  name: string;
  uri: string | undefined;
  failureCount: number;
}

interface MediaUri {
  /** Undefined while it loads and after it has failed. */
  uri: string | undefined;
  /** True once the first attempt and its three retries have failed. */
  hasFailed: boolean;
  reload(): void;
  /** Counts a file that downloaded and could not be decoded as a failed attempt. */
  reportError(): void;
}

/** Loads a decrypted file, retrying after 2, 4 and 8 s, and again when the phone comes online. */
export function useMediaUri(reference: MediaReference, rendition: Rendition): MediaUri {
  const session = useSession();
  const name = getCacheName(reference, rendition);
  const createState = (): LoadState => ({
    name,
    uri: getCachedMediaUri(session, reference, rendition),
    failureCount: 0,
  });
  const [storedState, setState] = useState(createState);
  const { uri, failureCount } = storedState.name === name ? storedState : createState();
  const hasFailed = failureCount > RETRY_DELAYS_MS.length;

  const reload = () => setState(createState());
  const recordFailure = () => setState({ name, uri: undefined, failureCount: failureCount + 1 });
  const loadFile = useEffectEvent(() => getMediaUri(session, reference, rendition));
  const handleLoaded = useEffectEvent((loadedUri: string) => {
    if (loadedUri !== uri) setState({ name, uri: loadedUri, failureCount });
  });
  const handleFailed = useEffectEvent(recordFailure);
  const handleOnline = useEffectEvent(reload);

  useEffect(() => {
    if (hasFailed) return;
    let isCurrent = true;
    const attemptLoad = () =>
      loadFile().then(
        (loadedUri) => isCurrent && handleLoaded(loadedUri),
        () => isCurrent && handleFailed(),
      );
    const delayMs = RETRY_DELAYS_MS[failureCount - 1];
    const timer = delayMs === undefined ? undefined : setTimeout(attemptLoad, delayMs);
    if (timer === undefined) void attemptLoad();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [name, failureCount, hasFailed]);

  useEffect(() => {
    if (failureCount === 0) return;
    return session.network.subscribe(({ isOnline }) => isOnline && handleOnline());
  }, [session, failureCount]);

  return {
    uri,
    hasFailed,
    reload,
    reportError() {
      void evictMedia(session, reference, rendition);
      recordFailure();
    },
  };
}
