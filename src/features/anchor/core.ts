export type { AlarmCause, AnchorWatch } from './services/anchorWatch';
export type { AnchorState } from './store/anchorState';
export * from './store/createAnchorStore';
