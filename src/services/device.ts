export type Unsubscribe = () => void;

export interface Connectivity {
  /** Reports whether a network interface is up: the current value, then each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Reports changes only. A system dialog over the app counts as foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type ThemePreference = 'light' | 'dark' | 'system';

export interface SystemUi {
  /** Sets the color scheme of system-drawn UI: keyboard, pickers and navigation bar. */
  applyTheme(preference: ThemePreference): void;
  hideLaunchScreen(): void;
}

export interface Links {
  /** Selects the URL formats that this device understands. */
  platform: 'ios' | 'android';
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects when no app handles url. */
  openUrl(url: string): Promise<void>;
}
