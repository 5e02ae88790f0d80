export type AnchorServices = Record<never, never>;
