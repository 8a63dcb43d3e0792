import type { MediaReference } from "@domain/media/mediaReference";
import type { Feature } from "@/navigation/routes";
import { getUploadRemovalChannel } from "@/services/media/abandonUpload";
import { eraseMediaAtSignOut } from "@/services/media/downloadMedia";
import { MediaViewerScreen } from "./MediaViewerScreen";

export type MediaViewerRoutes = {
  MediaViewer: { references: MediaReference[]; initialIndex?: number };
};

export const mediaViewerFeature: Feature<keyof MediaViewerRoutes> = {
  screens: {
    MediaViewer: {
      component: MediaViewerScreen,
      // A swipe to the right turns the page.
      options: { animation: "fade", gestureEnabled: false },
    },
  },
  start(session) {
    eraseMediaAtSignOut(session);
    getUploadRemovalChannel(session);
  },
};
