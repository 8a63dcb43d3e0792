import type { Language } from "@domain/accounts/user";
import type { NotificationType } from "@domain/notifications/notification";

const BODIES: Record<Language, Record<NotificationType, string>> = {
  en: {
    message: "New message",
    call: "Incoming call",
    missedCall: "Missed call",
    comment: "Commented on your post",
    like: "Liked your post",
    planChanged: "The host changed this plan",
    planCancelled: "This plan was cancelled",
    planReminder: "Starts within the hour",
    friendRequest: "Sent you a friend request",
    friendAccepted: "Accepted your friend request",
  },
  es: {
    message: "Nuevo mensaje",
    call: "Llamada entrante",
    missedCall: "Llamada perdida",
    comment: "Comentó tu publicación",
    like: "Le gustó tu publicación",
    planChanged: "Hay cambios en este plan",
    planCancelled: "Este plan se ha cancelado",
    planReminder: "Empieza en menos de una hora",
    friendRequest: "Te envió una solicitud de amistad",
    friendAccepted: "Aceptó tu solicitud de amistad",
  },
  fr: {
    message: "Nouveau message",
    call: "Appel entrant",
    missedCall: "Appel manqué",
    comment: "A commenté ta publication",
    like: "A aimé ta publication",
    planChanged: "Cette sortie a été modifiée",
    planCancelled: "Cette sortie a été annulée",
    planReminder: "Commence dans moins d'une heure",
    friendRequest: "T'a envoyé une demande d'ami",
    friendAccepted: "A accepté ta demande d'ami",
  },
};

export function getPushBody(type: NotificationType, language: Language): string {
  return BODIES[language][type];
}
