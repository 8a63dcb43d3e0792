import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from "expo-location";
import { Failure } from "@domain/failure";
import type { Coordinates } from "@domain/schemas";

/** `askable`: the system prompt can still appear. `denied`: only the system settings can grant it. */
type LocationPermission = "granted" | "askable" | "denied";

function toLocationPermission(response: LocationPermissionResponse): LocationPermission {
  if (response.granted) return "granted";
  return response.canAskAgain ? "askable" : "denied";
}

/** Reads the foreground permission without a prompt. */
export async function getLocationPermission(): Promise<LocationPermission> {
  return toLocationPermission(await getForegroundPermissionsAsync());
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  return toLocationPermission(await requestForegroundPermissionsAsync());
}

/** Requires the permission. Rejects with the reason `locationUnavailable` when there is no fix. */
export async function getCurrentCoordinates(): Promise<Coordinates> {
  try {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch (error) {
    throw new Failure("locationUnavailable", `getCurrentPositionAsync failed: ${String(error)}`);
  }
}
