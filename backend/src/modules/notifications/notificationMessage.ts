import type { Language } from "../../domain/enums.ts";
import type { MessageContent } from "../../messaging/deliverMessage.ts";

/** One text for every occasion, with no name, theme or content: phones and mailboxes are shared. */
export const NOTIFICATION_MESSAGE: Record<Language, MessageContent> = {
  fr: {
    smsText: "Il y a du nouveau dans Sanaga. Ouvrez l’application.",
    emailSubject: "Du nouveau dans Sanaga",
    emailText: "Il y a du nouveau dans Sanaga.\n\nOuvrez l’application pour le voir.",
  },
  en: {
    smsText: "There is something new in Sanaga. Open the app.",
    emailSubject: "Something new in Sanaga",
    emailText: "There is something new in Sanaga.\n\nOpen the app to see it.",
  },
};
