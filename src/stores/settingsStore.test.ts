import { seedSettings } from '../../dev/seedRecords';
import {
  createTestServices,
  flushPromises,
  deferNextCall,
  launchStores,
} from '../../tests/launchStores';

test('a tracking refusal is not undone by a settings write that began before it', async () => {
  const services = createTestServices();
  seedSettings(services, { trackingStatus: 'granted' });
  const { settings } = await launchStores(services);
  const releaseWrite = deferNextCall(services.storage, 'multiSet');
  void settings.getState().updateSettings({ pensionRateDefault: 5 });
  await flushPromises();

  services.tracking.permission.status = 'denied';
  services.storage.shouldFailWrites = true;
  void settings.getState().refreshTrackingStatus();
  await flushPromises();
  releaseWrite();
  await flushPromises();

  expect(settings.getState().settings.trackingStatus).toBe('denied');
});
