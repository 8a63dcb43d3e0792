import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import type { PickOptions } from "@/services/media/MediaServices";
import { pickMedia } from "@/services/media/pickMedia";
import type { StagedMedia } from "@/services/media/stagedMedia";

/**
 * `run(options)` opens the library or the camera. `onPicked` gets at least one item and must upload
 * or discard each. Show `failureReason` with `MediaFailureNotice`.
 */
export function useMediaPicker(
  onPicked: (stagedItems: StagedMedia[]) => unknown,
  onFailure?: (reason: string) => void,
) {
  const session = useSession();
  return useAction(async (options: PickOptions) => {
    const stagedItems = await pickMedia(session, options);
    if (stagedItems.length > 0) await onPicked(stagedItems);
  }, onFailure);
}
