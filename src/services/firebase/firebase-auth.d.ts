import type { Persistence, ReactNativeAsyncStorage } from "firebase/auth";

// The React Native build exports this function, and the default type declarations omit it.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
