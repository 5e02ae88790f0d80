import { anchor } from './anchor';
import { articles } from './articles';
import { chart } from './chart';
import { common } from './common';
import { contacts } from './contacts';
import { gauges } from './gauges';
import { map } from './map';
import { menu } from './menu';
import { offline } from './offline';
import { onboarding } from './onboarding';
import { points } from './points';
import { ports } from './ports';
import { privacy } from './privacy';
import { ships } from './ships';
import { zones } from './zones';

export const en = {
  anchor,
  articles,
  chart,
  common,
  contacts,
  gauges,
  map,
  menu,
  offline,
  onboarding,
  points,
  ports,
  privacy,
  ships,
  zones,
};
