import type { App } from 'firebase-admin/app';

import type { SettingValues } from '../../functions/src/settings';
import { seedTestLogins } from '../accounts/seedTestLogins';
import { getFeedSettings, startFeedServer } from '../feeds/feedServer';
import { seedPublications } from '../feeds/seedPublications';
import { startMailCatcher } from '../mail/mailCatcher';
import type { BackendPorts } from '../ports';
import type { Stop } from '../process/session';
import { type BackendAddresses, LOOPBACK_HOST } from './addresses';

export interface SeedContext {
  adminApp: App;
  addresses: BackendAddresses;
  ports: BackendPorts;
}

/** The loopback servers that stand in for outside services. Each resolves once it listens. */
export const SERVER_STARTERS: ((ports: BackendPorts) => Promise<Stop>)[] = [startFeedServer, startMailCatcher];

/** Run in order, once the emulators and the loopback servers are ready. */
export const SEEDERS: ((context: SeedContext) => Promise<void>)[] = [seedTestLogins, seedPublications];

/** The server settings of every emulated backend. */
export function getDevSettings(ports: BackendPorts): SettingValues {
  return {
    HASH_SECRET: 'dev-hash-secret-for-the-emulators-only',
    ...getFeedSettings(ports),
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    MAIL_FROM: 'Keelway <sign-in@example.com>',
  };
}
