import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { FailureNotice } from "@/components/ui/Notice";
import { useServices, useSessionController } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { callFunction } from "@/services/firebase/callFunction";
import { spacing } from "@/styles/metrics";
import { restoreTestDeviceContract } from "../accounts/restoreTestDeviceContract";
import { storeTestLogin } from "../accounts/testLogin";
import { getSeededIdentity, MODERATOR_HANDLE } from "../seed/students";

const LOGINS = [
  { handle: "maya", label: "Maya" },
  { handle: "tomas", label: "Tomás" },
  { handle: MODERATOR_HANDLE, label: "Moderator" },
];

const FAILURE_TEXTS = {
  notFound: "This login was deleted. Restart `npm run dev` to seed it again.",
};

/** Signs in as a seeded user with that user's seeded device key, so that their chats are readable. */
export function TestLogins() {
  const services = useServices();
  const controller = useSessionController();
  const signIn = useAction(async (handle: string) => {
    const identity = getSeededIdentity(handle);
    const { userId, deviceId } = identity;
    await callFunction(services.firebase, restoreTestDeviceContract, { userId, deviceId });
    await storeTestLogin(services, identity);
    await controller.restoreSession();
  });

  return (
    <>
      <View role="group" aria-label="Test logins" style={styles.row}>
        {LOGINS.map(({ handle, label }) => (
          <Chip
            key={handle}
            label={label}
            isDisabled={signIn.isPending}
            onPress={() => signIn.run(handle)}
          />
        ))}
      </View>
      <FailureNotice reason={signIn.failureReason} featureTexts={FAILURE_TEXTS} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
});
