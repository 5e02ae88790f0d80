import { createStoreContext } from '../../../shared/store/createStoreContext';
import type { ContentState } from '../store/createContentStore';

export const { Context: ContentContext, useSelector: useContentStore } =
  createStoreContext<ContentState>('ContentContext');
