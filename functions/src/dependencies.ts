import { initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { type ReceiptVerifier, unavailableReceiptVerifier } from './entitlement/receiptVerifier';
import { createSettingReader, type GetSetting, type SettingValues } from './settings';

/** What the functions take from outside. A handler declares the part that it uses with `Pick`. */
export interface Dependencies {
  getNowMs: () => number;
  getSetting: GetSetting;
  auth: Auth;
  /** Asynchronous because the Firestore SDK is loaded on first use. */
  getFirestore: () => Promise<Firestore>;
  /** The output directory of the `network:build` command. */
  networkDirectory: string;
  receiptVerifier: ReceiptVerifier;
}

/** Creates the dependencies of the production entry. The dev entry replaces `receiptVerifier`. */
export function createDependencies(networkDirectory: string): Dependencies {
  const app = initializeApp();
  return {
    getNowMs: Date.now,
    getSetting: createSettingReader(process.env as SettingValues),
    auth: getAuth(app),
    getFirestore: async () => (await import('firebase-admin/firestore')).getFirestore(app),
    networkDirectory,
    receiptVerifier: unavailableReceiptVerifier,
  };
}
