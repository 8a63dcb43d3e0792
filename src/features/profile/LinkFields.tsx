import { useFieldArray, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  MAX_LINK_COUNT,
  type ProfileFormInput,
  type ProfileFormOutput,
} from "@domain/profile/profileForm";
import { Button } from "@/components/ui/Button";
import { FormField } from "@/components/ui/FormField";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/styles/metrics";

interface LinkFieldsProps {
  control: Control<ProfileFormInput, unknown, ProfileFormOutput>;
}

export function LinkFields({ control }: LinkFieldsProps) {
  const { t } = useTranslation("people");
  const { fields, append, remove } = useFieldArray({ control, name: "links" });
  return (
    <View style={styles.links}>
      <View>
        <Text role="heading" variant="heading">
          {t("edit.links")}
        </Text>
        <Text variant="caption" tone="onSurfaceCaption">
          {t("edit.linkLimit", { limit: MAX_LINK_COUNT })}
        </Text>
      </View>
      {fields.map(({ id }, index) => (
        <FormField
          key={id}
          control={control}
          name={`links.${index}.url`}
          label={t("edit.link", { number: index + 1 })}
          errorTexts={{ notHttps: t("edit.notHttps") }}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          trailing={
            <IconButton
              icon="delete"
              variant="muted"
              label={t("edit.removeLink", { number: index + 1 })}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < MAX_LINK_COUNT && (
        <Button
          label={t("edit.addLink")}
          icon="add"
          variant="muted"
          size="small"
          onPress={() => append({ url: "" })}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { gap: spacing.md },
  addButton: { alignSelf: "flex-start" },
});
