import common from "./common.json";
import auth from "./auth.json";
import settings from "./settings.json";
import chats from "./chats.json";
import groups from "./groups.json";
import attachments from "./attachments.json";
import media from "./media.json";
import feed from "./feed.json";
import stories from "./stories.json";
import plans from "./plans.json";
import tokens from "./tokens.json";
import calls from "./calls.json";
import notifications from "./notifications.json";
import assistant from "./assistant.json";
import people from "./people.json";
import moderation from "./moderation.json";

export const fr = {
  common,
  auth,
  settings,
  chats,
  groups,
  attachments,
  media,
  feed,
  stories,
  plans,
  tokens,
  calls,
  notifications,
  assistant,
  people,
  moderation,
};
