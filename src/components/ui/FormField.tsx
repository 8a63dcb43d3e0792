import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField, type TextFieldProps } from "./TextField";

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "value" | "maxLength"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Named in the `tooLong` error. Typing is not cut off. */
  maxLength?: number;
  /** Words the schema's issue messages other than `required`, `tooLong` and `singleLine`. */
  errorTexts?: Record<string, string>;
}

/** A `TextField` bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  maxLength,
  errorTexts,
  error,
  onChangeText,
  ...props
}: FormFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const texts: Record<string, string> = {
    required: t("validation.required"),
    tooLong: t("validation.tooLong", { maxLength }),
    singleLine: t("validation.singleLine"),
    ...errorTexts,
  };
  const issue = fieldState.error?.message;

  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      error={issue === undefined ? error : (texts[issue] ?? t("failures.invalidInput"))}
    />
  );
}
