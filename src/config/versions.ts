import { version } from '../../package.json';

export const APP_VERSION: string = version;

/** Increment when the text of the safety notice or the usage instructions changes. */
const SAFETY_NOTICE_VERSION = 1;

/** Changes with the notice and with the app's major version; either change shows the notice again. */
export const SAFETY_ACK_VERSION = `${APP_VERSION.split('.')[0]}.${SAFETY_NOTICE_VERSION}`;
