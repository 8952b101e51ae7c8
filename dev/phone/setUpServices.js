import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { createPhoneServices } from '../../services/phoneServices';
import { createFakes } from '../createFakes';
import { describeFakeControls } from '../fakeControls';

/** Creates the phone's real services and the two fakes, controlled from the development menu. */
export function setUpServices() {
  const fakes = createFakes(`http://${Constants.expoConfig.hostUri}`);
  registerDevMenuItems(
    Object.entries(describeFakeControls(fakes)).flatMap(([title, controls]) =>
      controls.flatMap((control) => createMenuItems(title, control)),
    ),
  );
  return { ...createPhoneServices(), ...fakes };
}

function createMenuItems(title, { label, options, select, run }) {
  const name = `${title}: ${label}`;
  if (run) return [{ name, callback: () => run(), shouldCollapse: true }];
  return Object.entries(options).map(([optionLabel, value]) => ({
    name: `${name}: ${optionLabel}`,
    callback: () => select(value),
    shouldCollapse: true,
  }));
}
