import type { AppDriver } from './AppDriver';

/** Drives a fresh install through some states and captures them. A file in scenes/ exports `scenes`. */
export interface Scene {
  name: string;
  /** A main scene is also captured on a small phone, a tablet, in landscape, with 200 % text and in German. */
  isMain?: boolean;
  /** Starts on the safety notice instead of accepting it first. */
  showsSafetyNotice?: boolean;
  /** Matches a console error that the scene causes on purpose. */
  expectedConsoleError?: RegExp;
  run(app: AppDriver): Promise<void>;
}
