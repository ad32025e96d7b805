import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { DevSettings } from 'react-native';

import { App } from '../src/App';
import { createPhoneServices } from './createPhoneServices';
import { SCENARIO_NAMES, type ScenarioName } from './scenarios';

export function PhoneRoot(): ReactElement {
  const [scenario, setScenario] = useState<ScenarioName>();
  const services = useMemo(() => createPhoneServices(scenario), [scenario]);

  useEffect(() => {
    DevSettings.addMenuItem('Scenario: data on this phone', () => setScenario(undefined));
    for (const name of SCENARIO_NAMES)
      DevSettings.addMenuItem(`Scenario: ${name}`, () => setScenario(name));
  }, []);

  return <App key={scenario} services={services} />;
}
