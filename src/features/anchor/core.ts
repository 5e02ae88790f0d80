export * from './store/createAnchorStore';
