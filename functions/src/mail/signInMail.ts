import type { Language } from "@domain/accounts/user";
import { CODE_LIFETIME_MS } from "@domain/auth/signIn";
import { MINUTE_MS } from "@domain/time";

const LIFETIME_MINUTES = CODE_LIFETIME_MS / MINUTE_MS;

const TEXTS = {
  en: {
    subject: "is your Quadside code",
    title: "Here's your sign-in code",
    instruction: `Enter it in the app within ${LIFETIME_MINUTES} minutes. It works once.`,
    warning: "Didn't ask for it? You can ignore this e-mail. Never share the code with anyone.",
  },
  es: {
    subject: "es tu código de Quadside",
    title: "Aquí tienes tu código de acceso",
    instruction: `Escríbelo en la app antes de ${LIFETIME_MINUTES} minutos. Solo sirve una vez.`,
    warning: "¿No lo has pedido? Puedes ignorar este correo. No compartas el código con nadie.",
  },
  fr: {
    subject: "est ton code Quadside",
    title: "Voici ton code de connexion",
    instruction: `Saisis-le dans l'app d'ici ${LIFETIME_MINUTES} minutes. Il ne sert qu'une fois.`,
    warning: "Tu n'as rien demandé ? Ignore cet e-mail. Ne partage ce code avec personne.",
  },
} satisfies Record<Language, Record<string, string>>;

/** The mail holds no text from a user, so nothing needs escaping. Mail clients need inline styles. */
export function composeSignInMail(code: string, language: Language) {
  const { subject, title, instruction, warning } = TEXTS[language];
  return {
    subject: `${code} ${subject}`,
    text: `${title}: ${code}\n\n${instruction}\n\n${warning}\n`,
    html: `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:24px 16px;background:#F8F6F1;color:#171614;font:16px/22px Figtree,Helvetica,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
<tr><td style="padding:32px 24px;border-radius:28px 28px 0 0;background:#6236F5;color:#FFFFFF;font-size:34px;line-height:40px;font-weight:900;letter-spacing:-1px">Quadside</td></tr>
<tr><td style="padding:24px;border-radius:0 0 28px 28px;background:#FFFFFF">
<h1 style="margin:0 0 16px;font-size:20px;line-height:26px">${title}</h1>
<p style="margin:0 0 16px;padding:20px 0;border-radius:18px;background:#FFD645;font-size:36px;line-height:44px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
<p style="margin:0;color:#4A463F">${instruction}</p>
</td></tr>
<tr><td style="padding:16px 24px;color:#6B665D;font-size:13px;line-height:18px">${warning}</td></tr>
</table>
</body>
</html>`,
  };
}
