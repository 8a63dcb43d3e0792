import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { AssistantScreen } from "@/features/assistant/AssistantScreen";
import { ChatsScreen } from "@/features/chats/ChatsScreen";
import { FeedScreen } from "@/features/feed/FeedScreen";
import { PlansScreen } from "@/features/plans/list/PlansScreen";
import { OwnProfileScreen } from "@/features/profile/OwnProfileScreen";
import type { TabRoutes } from "./routes";
import { TabCapsule } from "./TabCapsule";

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabCapsule {...props} />}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Plans" component={PlansScreen} />
      <Tab.Screen name="Chats" component={ChatsScreen} />
      <Tab.Screen name="Assistant" component={AssistantScreen} />
      <Tab.Screen name="Profile" component={OwnProfileScreen} />
    </Tab.Navigator>
  );
}
