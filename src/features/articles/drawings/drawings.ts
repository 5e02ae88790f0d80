import type { ReactElement } from 'react';
import { BUOY_DRAWINGS } from './buoyDrawings';
import { COURSE_DRAWINGS } from './courseDrawings';
import { DAY_SHAPE_DRAWINGS } from './dayShapeDrawings';
import { LIGHT_DRAWINGS } from './lightDrawings';
import { PATTERN_DRAWINGS } from './patternDrawings';
import { SIGN_DRAWINGS } from './signDrawings';

/** Every drawing by the image key with which an article refers to it. */
export const DRAWINGS: ReadonlyMap<string, ReactElement> = new Map(
  Object.entries({
    ...SIGN_DRAWINGS,
    ...BUOY_DRAWINGS,
    ...LIGHT_DRAWINGS,
    ...DAY_SHAPE_DRAWINGS,
    ...PATTERN_DRAWINGS,
    ...COURSE_DRAWINGS,
  }),
);
