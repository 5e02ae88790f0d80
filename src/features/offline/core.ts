export { BUNDLE_FILE_NAME, MAX_BUNDLE_BYTES } from './services/bundleUpdater';
export { MANIFEST_FILE_NAME, type PackManifest } from './services/packManifest';
export * from './store/createOfflineStore';
