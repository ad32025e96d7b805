import { isCalendarDate, toLocalDate } from '../../src/domain/calendarDate';
import { LANGUAGES } from '../../src/domain/language';
import type { FakeServicesOptions } from '../createFakeServices';
import { SCENARIO_NAMES, type ScenarioName } from '../scenarios';

export interface PreviewOptions extends FakeServicesOptions {
  /** Without a scenario the preview keeps its data in the browser's storage. */
  scenario: ScenarioName | undefined;
  isClockFixed: boolean;
  textScale: number;
}

const FIXED_CLOCK_HOUR = 12;

function readChoice<Choice extends string>(
  parameters: URLSearchParams,
  name: string,
  choices: readonly Choice[],
): Choice | undefined {
  const value = parameters.get(name);
  const choice = choices.find((candidate) => candidate === value);
  if (value && !choice) throw new Error(`${name}=${value} is not one of: ${choices.join(', ')}.`);
  return choice;
}

export function readPreviewOptions(query: string): PreviewOptions {
  const parameters = new URLSearchParams(query);
  const today = parameters.get('today');
  if (today && !isCalendarDate(today)) throw new Error(`today=${today} is not a YYYY-MM-DD date.`);
  return {
    scenario: readChoice(parameters, 'scenario', SCENARIO_NAMES),
    language: readChoice(parameters, 'language', LANGUAGES) ?? 'en',
    // The dev server answers a `platform` parameter with a phone's manifest instead of the page.
    platform: readChoice(parameters, 'os', ['ios', 'android']) ?? 'android',
    now: today ? toLocalDate(today, FIXED_CLOCK_HOUR) : new Date(),
    isClockFixed: Boolean(today),
    textScale: Number(parameters.get('textScale') ?? 1),
  };
}
