import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { dayTheme, nightTheme, ThemeContext } from '../../src/shared/design/theme';
import { createI18n } from '../../src/shared/i18n/createI18n';
import { BaseMapContext, type BaseMap } from '../../src/shared/map/BaseMapContext';
import type { MapHandle, MapViewProps } from '../../src/shared/map/mapTypes';
import { MapView } from '../../src/shared/map/MapView';
import type { Services } from '../../src/shared/services/services';
import { ServicesContext } from '../../src/shared/services/ServicesContext';
import { shippedContent } from '../../src/shippedContent';
import { createFakeServices } from '../fakes/fakeServices';

export const CENTER = { lat: 47.22, lon: 8.79 };
export const TILE_OVERLAY = { urlTemplate: 'file:///v1/{z}/{x}/{y}.png', minZoom: 8, maxZoom: 15 };

export const POLYGON = {
  id: 'zone',
  ring: [
    [8.78, 47.21],
    [8.8, 47.21],
    [8.79, 47.23],
  ],
  holes: [
    [
      [8.789, 47.215],
      [8.791, 47.215],
      [8.79, 47.22],
    ],
  ],
  fillColor: 'orange',
} satisfies NonNullable<MapViewProps['polygons']>[number];

export const VESSEL = { position: CENTER, accuracyM: 12, courseDeg: 80, isStale: false };

const { shoreline } = shippedContent;
const i18n = createI18n('en');

interface Scene extends Partial<MapViewProps>, Partial<Omit<BaseMap, 'shoreline'>> {
  isNight?: boolean;
}

/** Mounts MapView alone on fake services. `update` renders it again with changed values. */
export function renderMapView(initialScene: Scene = {}, overrides: Partial<Services> = {}) {
  const services = { ...createFakeServices(), ...overrides };
  const mapRef = createRef<MapHandle>();
  let scene = initialScene;

  function createElement() {
    const { tileOverlay = null, isOutlinePreferred = false, isNight, ...props } = scene;
    return (
      <GestureHandlerRootView>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <ThemeContext value={isNight ? nightTheme : dayTheme}>
              <BaseMapContext value={{ shoreline, tileOverlay, isOutlinePreferred }}>
                <MapView ref={mapRef} initialCamera={{ center: CENTER, zoom: 13 }} {...props} />
              </BaseMapContext>
            </ThemeContext>
          </ServicesContext>
        </I18nextProvider>
      </GestureHandlerRootView>
    );
  }

  const { rerender } = render(createElement());

  function update(changes: Scene) {
    scene = { ...scene, ...changes };
    rerender(createElement());
  }

  return { services, mapRef, update };
}
