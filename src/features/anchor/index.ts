export { AnchorAlert } from './components/AnchorAlert';
export { AnchorBanner } from './components/AnchorBanner';
export { AnchorChip } from './components/AnchorChip';
export { useAnchorCircle } from './hooks/useAnchorCircle';
export { AnchorContext, useAnchorStore } from './hooks/useAnchorStore';
export { AnchorGuardScreen } from './screens/AnchorGuardScreen';
