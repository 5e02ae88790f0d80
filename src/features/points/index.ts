export { PointDetail } from './components/PointDetail';
export * from './hooks/usePointsStore';
export { MyPointsScreen } from './screens/MyPointsScreen';
export { PointEditorScreen } from './screens/PointEditorScreen';
