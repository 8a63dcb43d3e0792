import { GrpcStatus, type Firestore } from "firebase-admin/firestore";

function rethrowAsAborted(error: Error): never {
  const isClosed = error.message.includes("Transaction is invalid or closed");
  throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/**
 * The emulator closes a transaction whose read times out on a lock, and reports it with an
 * INVALID_ARGUMENT that the Admin SDK does not retry. As ABORTED, it is ordinary contention.
 */
export function retryClosedTransactions(firestore: Firestore): void {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (update, options) =>
    runTransaction((transaction) => update(transaction).catch(rethrowAsAborted), options);
}
