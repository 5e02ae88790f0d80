export { SportPicker } from './components/SportPicker';
export * from './hooks/useSettings';
