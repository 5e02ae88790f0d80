import { selectRenderer, type RendererConditions } from './selectRenderer';

const OFFLINE_WITH_PACK: RendererConditions = {
  isProviderLoaded: true,
  isOnline: false,
  isNight: false,
  tileOverlay: { urlTemplate: 'file:///pack/{z}/{x}/{y}.png', minZoom: 9, maxZoom: 15 },
  zoom: 13,
};

describe('selectRenderer', () => {
  it.each<[string, Partial<RendererConditions>, string]>([
    ['online', { isOnline: true }, 'provider'],
    ['online at night', { isOnline: true, isNight: true }, 'provider'],
    ['online before the provider loads', { isOnline: true, isProviderLoaded: false }, 'outline'],
    ['offline with the pack', {}, 'tiles'],
    ['offline at the highest zoom of the pack', { zoom: 15 }, 'tiles'],
    ['offline above the zoom of the pack', { zoom: 15.1 }, 'outline'],
    ['offline below the zoom of the pack', { zoom: 8.9 }, 'outline'],
    ['offline without the pack', { tileOverlay: null }, 'outline'],
    ['offline at night', { isNight: true }, 'outline'],
    ['offline when the provider never loaded', { isProviderLoaded: false }, 'outline'],
  ])('chooses the renderer %s', (_name, conditions, expectedRenderer) => {
    expect(selectRenderer({ ...OFFLINE_WITH_PACK, ...conditions })).toBe(expectedRenderer);
  });
});
