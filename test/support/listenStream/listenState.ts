import { isDeepStrictEqual } from "node:util";

// The fields of google.firestore.v1's Listen messages that decide what a client has received.

export interface ListenRequest {
  database: string;
  addTarget?: { targetId: number; query?: object; documents?: object };
  removeTarget?: number;
}

interface DocumentRemoval {
  document: string;
  removedTargetIds: number[];
}

export interface ListenResponse {
  targetChange?: {
    targetChangeType: "NO_CHANGE" | "ADD" | "REMOVE" | "CURRENT" | "RESET";
    targetIds: number[];
    /** Set when the server ended the targets, as it does on a rule's denial. */
    cause?: object | null;
  };
  documentChange?: {
    document: { name: string; updateTime: object };
    targetIds: number[];
    removedTargetIds: number[];
  };
  documentDelete?: DocumentRemoval;
  documentRemove?: DocumentRemoval;
}

interface Target {
  request: ListenRequest;
  isCurrent: boolean;
  /** The last received `updateTime` of each document, by name. */
  updateTimes: Map<string, object>;
}

/** The open targets of one Listen stream, by id. */
export type ListenState = Map<number, Target>;

function listTargets(state: ListenState, targetIds: number[]): Target[] {
  return targetIds.flatMap((targetId) => state.get(targetId) ?? []);
}

function removeDocument(state: ListenState, removal: DocumentRemoval): void {
  for (const target of listTargets(state, removal.removedTargetIds)) {
    target.updateTimes.delete(removal.document);
  }
}

export function applyRequest(state: ListenState, request: ListenRequest): void {
  if (request.removeTarget !== undefined) state.delete(request.removeTarget);
  if (!request.addTarget) return;
  const { targetId, query, documents } = request.addTarget;
  state.set(targetId, {
    request: { database: request.database, addTarget: { targetId, query, documents } },
    isCurrent: false,
    updateTimes: new Map(),
  });
}

export function applyResponse(state: ListenState, response: ListenResponse): void {
  const { targetChange, documentChange, documentDelete, documentRemove } = response;
  if (documentDelete) removeDocument(state, documentDelete);
  if (documentRemove) removeDocument(state, documentRemove);
  if (documentChange) {
    const { document, targetIds, removedTargetIds } = documentChange;
    removeDocument(state, { document: document.name, removedTargetIds });
    for (const target of listTargets(state, targetIds)) {
      target.updateTimes.set(document.name, document.updateTime);
    }
  }
  if (!targetChange) return;
  const { targetChangeType, targetIds, cause } = targetChange;
  if (cause) targetIds.forEach((targetId) => state.delete(targetId));
  for (const target of listTargets(state, targetIds)) {
    if (targetChangeType === "CURRENT") target.isCurrent = true;
    if (targetChangeType === "ADD" || targetChangeType === "RESET") {
      target.isCurrent = false;
      target.updateTimes.clear();
    }
  }
}

export function isCurrent(state: ListenState): boolean {
  return [...state.values()].every((target) => target.isCurrent);
}

/** Whether any target of `state` differs from the same target in `expectedState`. */
export function isStale(state: ListenState, expectedState: ListenState): boolean {
  return [...expectedState].some(
    ([targetId, expected]) =>
      state.has(targetId) && !isDeepStrictEqual(state.get(targetId), expected),
  );
}
