import NetInfo from "@react-native-community/netinfo";
import type { Connectivity } from "./AppServices";

// The reachability probe would contact a third party's host; the link state needs no request.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const netInfoConnectivity: Connectivity = {
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
