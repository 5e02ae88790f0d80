export { ArticleScreen } from './screens/ArticleScreen';
export { InfoScreen } from './screens/InfoScreen';
