import { NavigationContainer, type LinkingOptions } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { createURL, getLinkingURL } from "expo-linking";
import { useMemo, type ComponentType } from "react";
import { ModalHost } from "@/components/ui/ModalHost";
import { createNavigationTheme } from "@/styles/libraryThemes";
import { useTheme } from "@/styles/theme";
import { features } from "./features";
import type { RootRoutes, ScreenDefinition } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<RootRoutes>();

// Object.entries loses the link between a name and its props, which each Feature's type has checked.
const screens = features.flatMap((feature) => Object.entries(feature.screens)) as [
  keyof RootRoutes,
  Omit<ScreenDefinition<"Tabs">, "component"> & { component: ComponentType<object> },
][];

function createLinkingOptions(): LinkingOptions<RootRoutes> {
  const paths = screens.flatMap(([name, { path }]) => (path ? [[name, path]] : []));
  return {
    prefixes: [createURL("/"), "quadside://"],
    // The latest link, not the launch link, so that one opened before sign-in is followed after it.
    getInitialURL: getLinkingURL,
    config: {
      initialRouteName: "Tabs",
      screens: {
        Tabs: {
          screens: {
            Feed: "",
            Plans: "plans",
            Chats: "chats",
            Assistant: "assistant",
            Profile: "profile",
          },
        },
        ...Object.fromEntries(paths),
      },
    },
  };
}

/** The signed-in app: the tabs, every feature's screens above them, and the features' overlays. */
export function MainNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const linking = useMemo(() => createLinkingOptions(), []);

  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <ModalHost
        overlays={features.map(({ Overlay }, index) => Overlay && <Overlay key={index} />)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {screens.map(([name, { component, options }]) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Navigator>
      </ModalHost>
    </NavigationContainer>
  );
}
