import type { Account } from "./account";
import type { Profile, User } from "./user";

export const DEFAULT_ACCOUNT_FIELDS = {
  role: "member",
  status: "active",
  suspendedUntil: null,
  suspensionReason: null,
  tokenBalance: 0,
  activeDeviceIds: [],
} satisfies Partial<Account>;

export const DEFAULT_USER_FIELDS = {
  avatar: null,
  profileVisibility: "university",
  messagePolicy: "everyone",
  defaultAudience: "university",
  language: "en",
} satisfies Partial<User>;

export const DEFAULT_PROFILE_FIELDS = {
  faculty: "",
  headline: "",
  links: [],
  cover: null,
  tokenBalance: 0,
  friendCount: 0,
} satisfies Omit<Profile, "id">;
