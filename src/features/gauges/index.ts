export * from './hooks/useGaugesStore';
export { LakeConditionsScreen } from './screens/LakeConditionsScreen';
