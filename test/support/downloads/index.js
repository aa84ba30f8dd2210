import { createScenario } from './createScenario';

export { createDevice } from './createDevice';
export * from './inspectDisk';
export { waitUntil } from './waitUntil';

const openScenarios = [];

afterEach(() => Promise.all(openScenarios.splice(0).map((scenario) => scenario.close())));

/** createScenario for one Jest test: it is closed after the test. */
export async function startScenario(options) {
  const scenario = await createScenario(options);
  openScenarios.push(scenario);
  return scenario;
}
