import { createHttpAssistantModel } from "./assistant/httpAssistantModel";
import { createTurnIceServerProvider } from "./calls/turnIceServerProvider";
import type { FunctionsConfig } from "./config";
import type { FunctionServices } from "./FunctionServices";
import { createSmtpMailer } from "./mail/mailer";
import { createS3MediaStorage } from "./media/s3MediaStorage";
import { createGatewayPushSender } from "./notifications/gatewayPushSender";
import { createHttpVoiceTranslator } from "./translation/httpVoiceTranslator";

function createModelServices(model: FunctionsConfig["model"]) {
  if (!model) return { assistantModel: null, voiceTranslator: null };
  const endpoint = { baseUrl: model.MODEL_BASE_URL, apiKey: model.MODEL_API_KEY };
  const { MODEL_CHAT_NAME: chatModel, MODEL_TRANSCRIPTION_NAME: transcriptionModel } = model;
  return {
    assistantModel: createHttpAssistantModel(endpoint, chatModel),
    voiceTranslator: transcriptionModel
      ? createHttpVoiceTranslator({ ...endpoint, chatModel, transcriptionModel })
      : null,
  };
}

export function createReleaseServices(config: FunctionsConfig): FunctionServices {
  const { media, push, turn } = config;
  return {
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    signInSecret: config.SIGN_IN_SECRET,
    mediaStorage:
      media &&
      createS3MediaStorage({
        endpoint: media.S3_ENDPOINT,
        region: media.S3_REGION,
        bucket: media.S3_BUCKET,
        accessKeyId: media.S3_ACCESS_KEY_ID,
        secretAccessKey: media.S3_SECRET_ACCESS_KEY,
      }),
    pushSender:
      push &&
      createGatewayPushSender({ url: push.PUSH_GATEWAY_URL, token: push.PUSH_GATEWAY_TOKEN }),
    iceServerProvider:
      turn &&
      createTurnIceServerProvider({ urls: turn.TURN_URLS, sharedSecret: turn.TURN_SHARED_SECRET }),
    ...createModelServices(config.model),
  };
}
