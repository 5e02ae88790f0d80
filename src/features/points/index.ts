export { PointDetail } from './components/PointDetail';
export { TransferRow } from './components/TransferRow';
export * from './hooks/usePointsStore';
export { MyPointsScreen } from './screens/MyPointsScreen';
export { PointEditorScreen } from './screens/PointEditorScreen';
