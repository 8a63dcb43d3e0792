import { useEffect, useRef, useState } from "react";
import type { MediaReference } from "@domain/media/mediaReference";
import { useSession } from "@/hooks/contexts";
import { abandonUpload } from "@/services/media/abandonUpload";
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
  /** Reports that the last upload was not stored, so that discarding the picture removes it too. */
  markSaveFailed(): void;
}

/** A picked file is discarded when another replaces it and when the calling component unmounts. */
export function usePictureDraft(storedPicture: MediaReference | null): PictureDraft {
  const session = useSession();
  const [change, setChange] = useState<{ staged: StagedMedia | null } | null>(null);
  const staged = change?.staged ?? null;
  const reference = change ? null : storedPicture;
  const unsavedPicture = useRef<StagedMedia | null>(null);

  useEffect(() => {
    if (!staged) return;
    return () => {
      if (unsavedPicture.current === staged) void abandonUpload(session, staged);
      else void discardStagedMedia(session, staged);
    };
  }, [session, staged]);

  return {
    reference,
    staged,
    isChanged: change !== null,
    replace: (replacement) => setChange({ staged: replacement }),
    async upload() {
      unsavedPicture.current = null;
      return staged ? uploadMedia(session, staged) : reference;
    },
    markSaveFailed() {
      unsavedPicture.current = staged;
    },
  };
}
