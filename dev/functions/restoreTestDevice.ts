import { FieldValue } from "firebase-admin/firestore";
import { syncDeviceKeys } from "../../functions/src/chats/syncDeviceKeys";
import { findUser } from "../../functions/src/core/accounts";
import { createPublicCallable } from "../../functions/src/core/callables";
import { firestore } from "../../functions/src/core/firebase";
import { createRefusal } from "../../functions/src/core/refusal";
import { restoreTestDeviceContract } from "../accounts/restoreTestDeviceContract";

export const restoreTestDevice = createPublicCallable(
  restoreTestDeviceContract,
  async ({ userId, deviceId }) => {
    if (!(await findUser(userId))) throw createRefusal("notFound", `userId ${userId} was deleted`);
    await firestore
      .batch()
      .update(firestore.doc(`devices/${deviceId}`), { revoked: false })
      .update(firestore.doc(`accounts/${userId}`), {
        activeDeviceIds: FieldValue.arrayUnion(deviceId),
      })
      .commit();
    await syncDeviceKeys(userId);
    return null;
  },
);
