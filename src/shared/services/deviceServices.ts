export type Unsubscribe = () => void;

export interface Clock {
  /** Returns epoch milliseconds. The user can set this clock, also backwards. */
  getTimeMs: () => number;
  /** Calls `callback` once and returns the cancel function. Android stops timers in the background. */
  startTimer: (delayMs: number, callback: () => void) => () => void;
}

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  /** Returns one `[key, value]` pair per key. Rejects as a whole when one row cannot be read. */
  getItems: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  getKeys: () => Promise<readonly string[]>;
  setItem: (key: string, value: string) => Promise<void>;
  setItems: (entries: readonly [string, string][]) => Promise<void>;
  removeItems: (keys: readonly string[]) => Promise<void>;
}

export interface AppStateMonitor {
  isForeground: () => boolean;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface NetworkMonitor {
  /** True until the system reports that there is no connection. */
  isOnline: () => boolean;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface Haptics {
  /** A pattern that is felt in a pocket: the speed and exclusion warnings. */
  playWarning: () => void;
  /** One light tap: a notice, or the response to a long-press. */
  playTap: () => void;
}

export interface KeepAwake {
  /** The screen stays on while at least one `tag` is enabled. */
  setEnabled: (tag: string, isEnabled: boolean) => void;
}

export interface LinkOpener {
  /** Resolves to false when the device cannot place calls. */
  dialNumber: (phoneNumber: string) => Promise<boolean>;
  openWebPage: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
}

export interface AppHost {
  appVersion: string;
  /** The user's preferred ISO 639 language codes, most preferred first. */
  languageCodes: readonly string[];
  hideSplashScreen: () => void;
}
