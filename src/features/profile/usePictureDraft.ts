import { useEffect, useState } from "react";
import type { MediaReference } from "@domain/media/mediaReference";
import { useSession } from "@/hooks/contexts";
import { discardStagedMedia, type StagedMedia } from "@/services/media/stagedMedia";
import { uploadMedia } from "@/services/media/uploadMedia";

/** An avatar or cover that is being edited. */
export interface PictureDraft {
  /** The stored picture, until the user replaces or removes it. */
  reference: MediaReference | null;
  /** The picked replacement, which is not uploaded yet. */
  staged: StagedMedia | null;
  isChanged: boolean;
  /** Null removes the picture. */
  replace(staged: StagedMedia | null): void;
  /** Resolves to the value to store. It can be repeated after a failure. */
  upload(): Promise<MediaReference | null>;
}

/** A picked file is discarded when another replaces it and when the calling component unmounts. */
export function usePictureDraft(storedPicture: MediaReference | null): PictureDraft {
  const session = useSession();
  const [change, setChange] = useState<{ staged: StagedMedia | null } | null>(null);
  const staged = change?.staged ?? null;
  const reference = change ? null : storedPicture;

  useEffect(() => {
    if (staged) return () => void discardStagedMedia(session, staged);
  }, [session, staged]);

  return {
    reference,
    staged,
    isChanged: change !== null,
    replace: (replacement) => setChange({ staged: replacement }),
    upload: async () => (staged ? uploadMedia(session, staged) : reference),
  };
}
