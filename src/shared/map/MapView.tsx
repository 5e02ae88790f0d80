import { useServices } from '../services/ServicesContext';
import type { MapViewProps } from './mapTypes';

export function MapView(props: MapViewProps) {
  const { ProviderMap } = useServices();
  return ProviderMap && <ProviderMap {...props} onLoaded={() => undefined} />;
}
