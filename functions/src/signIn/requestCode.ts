import type { requestCodeEndpoint } from '@keelway/domain/account';
import type { ParsedRequest } from '@keelway/domain/api';
import { MS_PER_HOUR } from '@keelway/domain/time';

import type { Caller } from '../callable/caller';
import type { Dependencies } from '../dependencies';
import { enforceRateLimit, type RateLimit } from '../rateLimit';
import { sendCodeMail } from './codeMail';
import { createSignInCode } from './codeStore';

const ADDRESS_LIMIT: RateLimit = { name: 'requestCodeByAddress', maxCount: 5, windowMs: MS_PER_HOUR };
const USER_LIMIT: RateLimit = { name: 'requestCodeByUser', maxCount: 10, windowMs: MS_PER_HOUR };
// A guest can take a new uid at will. The count is high because a mobile carrier puts many phones behind one address.
export const IP_ADDRESS_LIMIT: RateLimit = { name: 'requestCodeByIpAddress', maxCount: 200, windowMs: MS_PER_HOUR };

/** Mails a code. It never looks the address up, so neither its answer nor its timing tells whether an account exists. */
export async function requestCode(
  dependencies: Pick<Dependencies, 'getFirestore' | 'getNowMs' | 'getSetting'>,
  { email, language }: ParsedRequest<typeof requestCodeEndpoint>,
  caller: Caller,
): Promise<void> {
  await enforceRateLimit(dependencies, USER_LIMIT, caller.uid);
  if (caller.ipAddress) {
    await enforceRateLimit(dependencies, IP_ADDRESS_LIMIT, caller.ipAddress);
  }
  await enforceRateLimit(dependencies, ADDRESS_LIMIT, email);
  const code = await createSignInCode(dependencies, email);
  await sendCodeMail(dependencies, { email, language, code });
}
