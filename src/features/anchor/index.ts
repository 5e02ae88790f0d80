export * from './hooks/useAnchorStore';
export { AnchorGuardScreen } from './screens/AnchorGuardScreen';
export { AnchorAlert } from './components/AnchorAlert';
