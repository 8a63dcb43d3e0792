import { View } from "react-native";
import type { Post } from "@domain/feed/post";
import { OfflineNotice } from "@/components/ui/Notice";
import { useSession } from "@/hooks/contexts";
import { spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { OwnStoryBar } from "./OwnStoryBar";
import { ReplyBar } from "./ReplyBar";

export interface StoryFooterProps {
  story: Post;
  /** True while the user is typing or deciding, which pauses the story. */
  onBusyChange(isBusy: boolean): void;
}

export function StoryFooter(props: StoryFooterProps) {
  const styles = useStyles();
  const isOwn = props.story.authorId === useSession().userId;
  return (
    <View style={styles.footer}>
      <OfflineNotice />
      {isOwn ? <OwnStoryBar {...props} /> : <ReplyBar {...props} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { paddingTop: spacing.sm, backgroundColor: colors.mediaBackground },
}));
