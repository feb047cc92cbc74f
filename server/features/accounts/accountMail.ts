import { CODE_LIFETIME_MINUTES } from '@/contract/auth';
import type { Language } from '@/contract/users';
import type { MailMessage } from '@/server/adapters/mailer';

type MailContent = Pick<MailMessage, 'subject' | 'text'>;

/** The code is the only long number, so that a phone's keyboard can offer it. */
export function renderCodeMail(language: Language, code: string): MailContent {
  return {
    en: {
      subject: `${code} is your Drayside code`,
      text: `Your Drayside code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. Never share it: port staff will not ask for it.\n\nIf you did not ask for a code, you can ignore this message.`,
    },
    es: {
      subject: `${code} es tu código de Drayside`,
      text: `Tu código de Drayside es ${code}.\n\nSirve una sola vez, durante ${CODE_LIFETIME_MINUTES} minutos. No lo compartas: el personal del puerto nunca te lo pedirá.\n\nSi no pediste un código, puedes ignorar este mensaje.`,
    },
  }[language];
}

/** Goes to the previous address. */
export function renderEmailChangedMail(language: Language, supportEmail: string): MailContent {
  return {
    en: {
      subject: 'Your Drayside e-mail address was changed',
      text: `Your Drayside account now uses a different e-mail address, and this one no longer signs in.\n\nIf you did not make this change, write to ${supportEmail} right away.`,
    },
    es: {
      subject: 'Se cambió tu correo de Drayside',
      text: `Tu cuenta de Drayside ahora usa otro correo, y este ya no sirve para iniciar sesión.\n\nSi no hiciste este cambio, escribe de inmediato a ${supportEmail}.`,
    },
  }[language];
}
