import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type SignInRoutes = {
  Welcome: undefined;
  CodeEntry: { email: string };
};

export type SignInScreenProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<
  SignInRoutes,
  Name
>;
