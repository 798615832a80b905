import { LOOPBACK_HOST } from '../backend/addresses';
import { getBackendPorts, type Profile } from '../ports';

export interface CaughtMail {
  to: string;
  subject?: string;
  text?: string;
}

/** Returns the messages that the profile's mail catcher received for `email`, newest first. */
export async function readMails(profile: Profile, email: string): Promise<CaughtMail[]> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${getBackendPorts(profile).mailbox}`);
  return ((await response.json()) as CaughtMail[]).filter(mail => mail.to === email);
}

export async function readSignInCode(profile: Profile, email: string): Promise<string | undefined> {
  const [mail] = await readMails(profile, email);
  return mail.text?.match(/\d{6}/)?.[0];
}
