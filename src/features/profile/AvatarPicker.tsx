import { Icon } from "@/components/ui/Icon";
import { useSession } from "@/hooks/contexts";
import { accents, pickAccent } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { PictureEditor } from "./PictureEditor";
import type { PictureDraft } from "./usePictureDraft";

/** The user's own avatar, centred, with a button that replaces it. */
export function AvatarPicker({ draft }: { draft: PictureDraft }) {
  const styles = useStyles();
  const accent = pickAccent(useSession().userId);
  return (
    <PictureEditor kind="avatar" draft={draft} accent={accent} frameStyle={styles.frame}>
      <Icon name="profile" size="huge" color={accents[accent].onFill} />
    </PictureEditor>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: 120,
    height: 120,
    borderRadius: radii.full,
    borderWidth: spacing.xs,
    borderColor: colors.background,
  },
}));
