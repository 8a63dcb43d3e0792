import type { ComponentType } from "react";
import type { CallTransport } from "./calls/CallTransport";
import type { Cipher } from "./crypto/Cipher";
import type { DateTimePickerProps } from "./dateTimePicker/DateTimePickerProps";
import type { FirebaseClients } from "./firebase/clients";
import type { MediaServices } from "./media/MediaServices";
import type { Push } from "./push/Push";
import type { EncryptedStorage, SecureStore } from "./storage/encryptedStorage";

export interface Connectivity {
  /** Calls `listener` with the current state and with each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /**
   * Calls `listener` when the app returns after the system may have cut its connections without
   * a change of the link state. Returns the unsubscribe function.
   */
  onResume(listener: () => void): () => void;
}

/** What a session needs. None of it depends on React Native, so a session also runs in Node. */
export interface SessionServices {
  firebase: FirebaseClients;
  storage: EncryptedStorage;
  secureStore: SecureStore;
  cipher: Cipher;
  connectivity: Connectivity;
  media: MediaServices;
}

/** Everything that an entry point hands to `App`. */
export interface AppServices extends SessionServices {
  push: Push;
  callTransport: CallTransport;
  /** Sets the theme of the system's pickers, dialogs and menus. `unspecified` follows the phone. */
  setColorScheme(scheme: "light" | "dark" | "unspecified"): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Rendered below the Welcome form. */
  WelcomeFooter?: ComponentType;
}
