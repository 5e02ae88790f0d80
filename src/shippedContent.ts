import bundle from '../assets/content/bundle.json';
import shoreline from '../assets/content/shoreline.json';
import type { Content } from './features/content/core';

/** `content:build` writes both files through their schemas, so a launch need not validate them. */
export const shippedContent: Content = { bundle, shoreline };
