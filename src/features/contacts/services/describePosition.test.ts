import { getDestination } from '../../../shared/geo/measure';
import { createI18n } from '../../../shared/i18n/createI18n';
import { describePosition } from './describePosition';

const MEILEN = { name: 'Meilen', lat: 47.2676, lon: 8.6407 };
const HORGEN = { name: 'Horgen', lat: 47.2622, lon: 8.5964 };
const { t } = createI18n('en');

it('gives the rounded distance and the direction from the nearest landmark', () => {
  const position = getDestination(MEILEN, 612, 225);

  expect(describePosition(position, [HORGEN, MEILEN], t)).toBe('600 m south-west of Meilen');
});

it('describes the position in German', () => {
  const position = getDestination(MEILEN, 1400, 180);

  expect(describePosition(position, [MEILEN], createI18n('de').t)).toBe(
    '1.4 km südlich von Meilen',
  );
});

it('gives no direction within 50 m of the landmark', () => {
  expect(describePosition(getDestination(MEILEN, 20, 90), [MEILEN], t)).toBe('At Meilen');
});

it('returns null when the nearest landmark is over 10 km away', () => {
  expect(describePosition(getDestination(MEILEN, 11_000, 180), [MEILEN], t)).toBeNull();
});

it('returns null outside the coverage box', () => {
  const landmark = { name: 'Zürich', lat: 47.39, lon: 8.54 };

  expect(describePosition({ lat: 47.41, lon: 8.54 }, [landmark], t)).toBeNull();
});

it('returns null without landmarks', () => {
  expect(describePosition(MEILEN, [], t)).toBeNull();
});
