import type { AppServices } from "@/services/AppServices";
import type { Session } from "@/services/session/session";
import type { SessionController } from "@/services/session/sessionController";
import { createRequiredContext } from "./createRequiredContext";

export const [ServicesContext, useServices] = createRequiredContext<AppServices>("ServicesContext");

export const [SessionControllerContext, useSessionController] =
  createRequiredContext<SessionController>("SessionControllerContext");

export const [SessionContext, useSession] = createRequiredContext<Session>("SessionContext");
