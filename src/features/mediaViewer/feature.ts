import type { MediaReference } from "@domain/media/mediaReference";
import type { Feature } from "@/navigation/routes";

export type MediaViewerRoutes = {
  MediaViewer: { references: MediaReference[]; initialIndex?: number };
};

export const mediaViewerFeature: Feature<keyof MediaViewerRoutes> = { screens: {} };
