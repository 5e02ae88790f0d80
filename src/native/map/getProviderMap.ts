import type { Services } from '../../shared/services/services';

export function getProviderMap(): Services['ProviderMap'] {
  return null;
}
