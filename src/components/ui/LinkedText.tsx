import { openURL } from "expo-linking";
import { tokenize } from "linkifyjs";
import { useMemo, type ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { Text } from "./Text";

type LinkedTextProps = Omit<ComponentProps<typeof Text>, "children"> & { children: string };

function splitLinks(text: string): { text: string; url: string | null }[] {
  return tokenize(text).map((token) => {
    const url = token.t === "url" ? token.toHref("https") : "";
    return { text: token.toString(), url: /^https?:\/\//i.test(url) ? url : null };
  });
}

/** Shows a user's text as typed, and makes its web addresses tappable. */
export function LinkedText({ children, ...props }: LinkedTextProps) {
  const segments = useMemo(() => splitLinks(children), [children]);
  return (
    <Text {...props}>
      {segments.map(({ text, url }, index) =>
        url === null ? (
          text
        ) : (
          <Text
            key={index}
            role="link"
            variant={props.variant}
            tone={props.tone}
            color={props.color}
            onPress={() => void openURL(url)}
            style={styles.link}
          >
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
