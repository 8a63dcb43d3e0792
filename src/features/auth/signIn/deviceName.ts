import { modelName, osName } from "expo-device";
import { deviceNameSchema } from "@domain/accounts/device";

/** The model, such as "Pixel 9". The name that the owner gave the phone is not collected. */
export function getDeviceName(): string {
  return deviceNameSchema.catch("Quadside").parse(modelName ?? osName);
}
