import { accountSchema } from "@domain/accounts/account";
import { universitySchema } from "@domain/accounts/university";
import { profileSchema, userSchema } from "@domain/accounts/user";
import { defineRemoteDocuments } from "./remoteValue";

export const getRemoteAccount = defineRemoteDocuments("accounts", accountSchema);
export const getRemoteUniversity = defineRemoteDocuments("universities", universitySchema);
export const getRemoteUser = defineRemoteDocuments("users", userSchema);
export const getRemoteProfile = defineRemoteDocuments("profiles", profileSchema);
