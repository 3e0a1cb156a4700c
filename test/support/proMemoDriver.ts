import { SAMPLE_NOTES } from '../../dev/samples';
import { generateMemo, launchApp, setLifecycleState } from './appDriver';
import { createTestServices, type TestServices } from './testServices';

/** Opens the sample board update's memo as a Pro subscriber. */
export async function launchWithProMemo() {
  const services = await launchApp(createTestServices({ subscription: 'active' }));
  await generateMemo(SAMPLE_NOTES[0].notes);
  return services;
}

/** The app verifies Pro and the model each time it returns to the foreground. */
export async function returnToForeground(services: TestServices) {
  await setLifecycleState(services, 'background');
  await setLifecycleState(services, 'active');
}

export async function expirePro(services: TestServices) {
  services.switches.setState({ subscription: 'expired' });
  await returnToForeground(services);
}
