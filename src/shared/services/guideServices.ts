export type GuideServices = Record<never, never>;
