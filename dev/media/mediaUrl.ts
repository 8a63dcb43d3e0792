import type { BackendAddress } from "../ports";

export function getMediaUrl({ host, ports }: BackendAddress): string {
  return `http://${host}:${ports.standIns}/media/`;
}
