import { type MailLanguage, SIGN_IN_CODE } from '@keelway/domain/account';
import { ApiError } from '@keelway/domain/api';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from '../dependencies';

const SMTP_TIMEOUT_MS = 10_000;

const MAIL_BY_LANGUAGE: Record<MailLanguage, (code: string) => { subject: string; text: string }> = {
  en: code => ({
    subject: `${code} is your Keelway sign-in code`,
    text: [
      `Enter this code in Keelway to sign in: ${code}`,
      `It works once, for ${SIGN_IN_CODE.lifetimeMin} minutes. Do not share it.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n\n'),
  }),
  de: code => ({
    subject: `${code} ist dein Keelway-Anmeldecode`,
    text: [
      `Gib diesen Code in Keelway ein, um dich anzumelden: ${code}`,
      `Er gilt einmalig für ${SIGN_IN_CODE.lifetimeMin} Minuten. Gib ihn nicht weiter.`,
      'Falls du ihn nicht angefordert hast, kannst du diese Nachricht ignorieren.',
    ].join('\n\n'),
  }),
};

/** Sends `code` as plain text, or throws MAIL_UNAVAILABLE when the SMTP server does not accept the message. */
export async function sendCodeMail(
  { getSetting }: Pick<Dependencies, 'getSetting'>,
  { email, language, code }: { email: string; language: MailLanguage; code: string },
): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: getSetting('SMTP_URL'),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const message = { from: getSetting('MAIL_FROM'), to: email, ...MAIL_BY_LANGUAGE[language](code) };
  try {
    await transport.sendMail(message);
  } catch (error) {
    // The error's message and the server's reply can quote the recipient, so only the codes are logged.
    const { code: errorCode, responseCode } = error as { code?: string; responseCode?: number };
    logger.error('Sending a sign-in code failed', { errorCode, responseCode });
    throw new ApiError('MAIL_UNAVAILABLE', 'The SMTP server did not accept the message');
  }
}
