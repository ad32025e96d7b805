import { createScenarioServices } from '../dev/scenarios';
import { createStores } from '../src/stores/createStores';
import { loadStores, startSynchronization } from '../src/stores/lifecycle';

/** Waits for every chain of promises. The fakes use no timers unless a delay is set. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createTestServices(scenario = 'free') {
  const now = new Date(2027, 0, 10, 12);
  return createScenarioServices(scenario, { platform: 'ios', language: 'en', now });
}

/** Does what App does at launch, without rendering. A second call on `services` is a restart. */
export async function launchStores(services) {
  const stores = createStores(services);
  await loadStores(stores);
  const stopSynchronization = startSynchronization(stores);
  await flushPromises();
  return { ...stores, stopSynchronization };
}

/** Defers the next result of `service[methodName]`, and returns the function that releases it. */
export function deferNextCall(service, methodName) {
  const method = service[methodName];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  service[methodName] = async (...parameters) => {
    service[methodName] = method;
    const result = await method(...parameters);
    await released;
    return result;
  };
  return release;
}
