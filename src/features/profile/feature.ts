import type { Feature } from "@/navigation/routes";
import { EditProfileScreen } from "./EditProfileScreen";
import { UserProfileScreen } from "./UserProfileScreen";

export type ProfileRoutes = {
  UserProfile: { userId: string };
  EditProfile: undefined;
};

export const profileFeature: Feature<keyof ProfileRoutes> = {
  screens: {
    UserProfile: { component: UserProfileScreen, path: "people/:userId" },
    EditProfile: { component: EditProfileScreen },
  },
};
