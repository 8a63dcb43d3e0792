export interface IceServerProvider {
  createIceServers(userId: string, now: number): { urls: string[] }[];
}
