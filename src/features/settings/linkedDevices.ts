import { collection, query, where } from "firebase/firestore";
import { deviceSchema } from "@domain/accounts/device";
import { createRemoteQuery } from "@/services/session/remoteValue";
import { defineSessionSingleton } from "@/services/session/session";

export const getLinkedDevices = defineSessionSingleton((session) =>
  createRemoteQuery(
    session,
    "linkedDevices",
    query(
      collection(session.firestore, "devices"),
      where("userId", "==", session.userId),
      where("revoked", "==", false),
    ),
    deviceSchema,
  ),
);
