import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Failure } from "@domain/failure";
import type { Coordinates } from "@domain/schemas";
import { Chip } from "@/components/ui/Chip";
import { useUniversity } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { getCurrentCoordinates, requestLocationPermission } from "@/services/location";
import { ChoiceField } from "./ChoiceField";
import { PermissionFailureNotice } from "../PermissionFailureNotice";
import type { PlanFormState } from "./usePlanForm";

function isSamePoint(pin: Coordinates | null, point: Coordinates | null | undefined): boolean {
  return pin !== null && pin.lat === point?.lat && pin.lng === point.lng;
}

export function PinField({ control }: Pick<PlanFormState, "control">) {
  const { t } = useTranslation("plans");
  const campusCenter = useUniversity()?.campusCenter;
  const { value: pin, onChange } = useController({ control, name: "pin" }).field;
  const [savedPin] = useState(pin);
  const isAtCampus = isSamePoint(pin, campusCenter);
  const isAtSavedPin = isSamePoint(pin, savedPin);

  const locating = useAction(async () => {
    if ((await requestLocationPermission()) !== "granted") {
      throw new Failure("locationDenied", "the location permission was not granted");
    }
    onChange(await getCurrentCoordinates());
  });

  return (
    <>
      <ChoiceField label={t("form.pin.label")} hint={t("form.pin.hint")}>
        <Chip label={t("form.pin.none")} isSelected={pin === null} onPress={() => onChange(null)} />
        {savedPin && !isSamePoint(savedPin, campusCenter) && (
          <Chip
            icon="location"
            label={t("form.pin.saved")}
            isSelected={isAtSavedPin}
            onPress={() => onChange(savedPin)}
          />
        )}
        <Chip
          icon="currentLocation"
          label={t(locating.isPending ? "form.pin.locating" : "form.pin.current")}
          isSelected={pin !== null && !isAtCampus && !isAtSavedPin}
          isDisabled={locating.isPending}
          onPress={locating.run}
        />
        {campusCenter && (
          <Chip
            icon="university"
            label={t("form.pin.campus")}
            isSelected={isAtCampus}
            onPress={() => onChange(campusCenter)}
          />
        )}
      </ChoiceField>
      <PermissionFailureNotice reason={locating.failureReason} />
    </>
  );
}
