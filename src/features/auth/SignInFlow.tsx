import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { usePushUnregistration } from "@/features/notifications/usePushUnregistration";
import { createNavigationTheme } from "@/styles/libraryThemes";
import { useTheme } from "@/styles/theme";
import { CodeEntryScreen } from "./signIn/CodeEntryScreen";
import type { SignInRoutes } from "./signIn/routes";
import { WelcomeScreen } from "./signIn/WelcomeScreen";

const Stack = createNativeStackNavigator<SignInRoutes>();

/** The signed-out app. */
export function SignInFlow() {
  usePushUnregistration();
  return (
    <NavigationContainer theme={createNavigationTheme(useTheme())}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
