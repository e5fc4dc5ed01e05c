import type { Language } from "../../domain/enums.ts";
import type { MessageContent } from "../../messaging/deliverMessage.ts";

export function createCodeMessage(code: string, language: Language): MessageContent {
  if (language === "fr") {
    return {
      smsText: `${code} est votre code Sanaga. Valable 10 min. Ne le partagez pas.`,
      emailSubject: "Votre code Sanaga",
      emailText: `${code} est votre code Sanaga.\n\nIl est valable 10 minutes. Ne le donnez à personne.\nSi vous ne l’avez pas demandé, ignorez ce message.`,
    };
  }
  return {
    smsText: `${code} is your Sanaga code. Valid for 10 min. Do not share it.`,
    emailSubject: "Your Sanaga code",
    emailText: `${code} is your Sanaga code.\n\nIt is valid for 10 minutes. Do not give it to anyone.\nIf you did not ask for it, ignore this message.`,
  };
}
