import { useState, type ReactElement } from 'react';

import { App } from '../src/App';
import { createPhoneServices } from './createPhoneServices';
import { ScenarioMenu } from './ScenarioMenu';
import type { ScenarioName } from './scenarios';

export function PhoneRoot(): ReactElement {
  const [launch, setLaunch] = useState(() => ({ id: 0, services: createPhoneServices(undefined) }));

  function launchScenario(scenario: ScenarioName | undefined): void {
    setLaunch({ id: launch.id + 1, services: createPhoneServices(scenario) });
  }

  return (
    <>
      <App key={launch.id} services={launch.services} />
      <ScenarioMenu onSelect={launchScenario} />
    </>
  );
}
