import type { IceServer } from "@domain/calls/callables";

export interface IceServerProvider {
  /** Servers with credentials that belong to `userId` and expire. */
  createIceServers(userId: string, now: number): IceServer[];
}
