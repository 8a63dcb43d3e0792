import type { AssistantModel } from "./assistant/AssistantModel";
import type { IceServerProvider } from "./calls/IceServerProvider";
import type { Mailer } from "./mail/mailer";
import type { MediaStorage } from "./media/MediaStorage";
import type { PushSender } from "./notifications/PushSender";
import type { VoiceTranslator } from "./translation/VoiceTranslator";

/**
 * What the Functions need from outside Firebase. Null means that the operator has not configured
 * the service. Read a member inside a handler only: secrets do not exist while Functions are defined.
 */
export interface FunctionServices {
  readonly mailer: Mailer;
  /** The key of the keyed hashes of sign-in codes and e-mail addresses. */
  readonly signInSecret: string;
  readonly mediaStorage: MediaStorage | null;
  readonly pushSender: PushSender | null;
  readonly assistantModel: AssistantModel | null;
  readonly voiceTranslator: VoiceTranslator | null;
  readonly iceServerProvider: IceServerProvider | null;
}
