import { createFakeServices } from '../test/fakes/fakeServices';
import { createStores, startStores } from './createStores';
import { shippedContent } from './shippedContent';

it('subscribes nothing again when the app mounts a second time', async () => {
  const services = createFakeServices();
  const stores = createStores(services, shippedContent);
  await startStores(stores);
  const subscribe = jest.spyOn(services.appState, 'subscribe');

  await startStores(stores);

  expect(subscribe).not.toHaveBeenCalled();
});

it('translates into the stored language without a screen', async () => {
  const services = createFakeServices();
  await createStores(services, shippedContent).settings.getState().update({ language: 'de' });
  const { settings, i18n } = createStores(services, shippedContent);

  await settings.getState().load();

  expect(i18n.t('common.tabs.map')).toBe('Karte');
});
