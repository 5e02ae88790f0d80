import type { ContentBundle } from '../../src/features/content/core';

declare const bundle: ContentBundle;
export default bundle;
