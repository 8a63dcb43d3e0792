import type { FunctionServices } from "../../functions/src/FunctionServices";
import { createSmtpMailer } from "../../functions/src/mail/mailer";
import { createFakeAssistantModel } from "../../test/fakes/assistantModel";
import { createFakeVoiceTranslator } from "../../test/fakes/voiceTranslator";
import { getBackendAddress } from "../backend/environment";
import { createDiskMediaStorage } from "../media/diskMediaStorage";
import { createLocalPushSender } from "../push/localPushSender";

export function createDevFunctionServices(): FunctionServices {
  const address = getBackendAddress();
  return {
    mailer: createSmtpMailer(
      `smtp://${address.host}:${address.ports.smtp}`,
      "Quadside <hello@quadside.example>",
    ),
    signInSecret: "development-sign-in-secret",
    mediaStorage: createDiskMediaStorage(address),
    pushSender: createLocalPushSender(address),
    assistantModel: createFakeAssistantModel(),
    voiceTranslator: createFakeVoiceTranslator(),
    iceServerProvider: null,
  };
}
