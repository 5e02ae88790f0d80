import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Stores } from './createStores';
import { AnchorContext } from './features/anchor';
import { ContentContext } from './features/content';
import { GaugesContext } from './features/gauges';
import { OfflineContext } from './features/offline';
import { PointsContext } from './features/points';
import { PositionContext } from './features/position';
import { SettingsContext } from './features/settings';
import { ZonesContext } from './features/zones';

interface StoresProviderProps {
  stores: Stores;
  children: ReactNode;
}

export function StoresProvider({ stores, children }: StoresProviderProps) {
  return (
    <I18nextProvider i18n={stores.i18n}>
      <SettingsContext value={stores.settings}>
        <ContentContext value={stores.content}>
          <PositionContext value={stores.position}>
            <ZonesContext value={stores.zones}>
              <AnchorContext value={stores.anchor}>
                <PointsContext value={stores.points}>
                  <GaugesContext value={stores.gauges}>
                    <OfflineContext value={stores.offline}>{children}</OfflineContext>
                  </GaugesContext>
                </PointsContext>
              </AnchorContext>
            </ZonesContext>
          </PositionContext>
        </ContentContext>
      </SettingsContext>
    </I18nextProvider>
  );
}
