import shippedBundle from '../assets/content/bundle.json';
import shippedShoreline from '../assets/content/shoreline.json';
import { bundleSchema, type Content } from './features/content/core';
import { shorelineSchema } from './shared/map/shorelineSchema';

export function loadShippedContent(): Content {
  return {
    bundle: bundleSchema.parse(shippedBundle),
    shoreline: shorelineSchema.parse(shippedShoreline),
  };
}
