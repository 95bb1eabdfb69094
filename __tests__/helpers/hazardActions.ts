import { pressButton, pressControl } from './userActions';

export async function rateHazard(likelihood, severity) {
  await pressControl('radio', new RegExp(`^Likelihood ${likelihood}`));
  await pressControl('radio', new RegExp(`^Severity ${severity}`));
}

export async function startHazard(groupLabel, description) {
  await pressButton(groupLabel);
  await pressButton(description);
  await rateHazard(4, 4);
}
