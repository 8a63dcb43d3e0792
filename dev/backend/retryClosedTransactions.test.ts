import { GrpcStatus } from "firebase-admin/firestore";
import { firestore } from "../../functions/src/core/firebase";
import { retryClosedTransactions } from "./retryClosedTransactions";

retryClosedTransactions(firestore);

function createUpdateFailingOnce(message) {
  const error = Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  return jest.fn().mockRejectedValueOnce(error).mockResolvedValue("result");
}

it("runs a transaction again that the emulator closed", async () => {
  const update = createUpdateFailingOnce("3 INVALID_ARGUMENT: Transaction is invalid or closed.");

  expect(await firestore.runTransaction(update)).toBe("result");
});

it("passes on any other invalid argument", async () => {
  const update = createUpdateFailingOnce("3 INVALID_ARGUMENT: The path is too long.");

  await expect(firestore.runTransaction(update)).rejects.toThrow("The path is too long");
});
