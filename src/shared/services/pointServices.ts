export type PointServices = Record<never, never>;
