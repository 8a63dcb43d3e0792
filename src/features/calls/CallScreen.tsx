import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { IconButton } from "@/components/ui/IconButton";
import { useSession } from "@/hooks/contexts";
import type { ScreenProps } from "@/navigation/routes";
import { getActiveCallStore, type ActiveCall } from "./activeCall";
import { CallControlBar } from "./CallControlBar";
import { CallLayout } from "./CallLayout";
import { CallBackground, CallStage } from "./CallStage";
import { EndedCallActions } from "./EndedCallActions";

function CallContent({ activeCall, onMinimize }: { activeCall: ActiveCall; onMinimize(): void }) {
  const { t } = useTranslation("calls");
  const end = useStore(activeCall.store, (view) => view.end);
  return (
    <CallLayout
      background={<CallBackground activeCall={activeCall} />}
      leading={
        !end && (
          <IconButton icon="expand" label={t("minimize")} variant="media" onPress={onMinimize} />
        )
      }
      footer={
        end ? (
          <EndedCallActions target={activeCall.target} reason={end.reason} />
        ) : (
          <CallControlBar activeCall={activeCall} />
        )
      }
    >
      <CallStage activeCall={activeCall} />
    </CallLayout>
  );
}

/** Shows the session's call. Going back minimises the call and does not end it. */
export function CallScreen({ navigation }: ScreenProps<"Call">) {
  const store = getActiveCallStore(useSession());
  const activeCall = useStore(store, (state) => state.activeCall);

  useFocusEffect(
    useCallback(() => {
      store.setState({ isScreenOpen: true });
      return () => store.setState({ isScreenOpen: false });
    }, [store]),
  );

  // A link can open this route while there is no call.
  useEffect(() => {
    if (!activeCall) navigation.goBack();
  }, [activeCall, navigation]);

  return activeCall && <CallContent activeCall={activeCall} onMinimize={navigation.goBack} />;
}
