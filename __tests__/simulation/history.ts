import fc from 'fast-check';

import { NETWORK_FAULTS } from './simulatedConnection';

// Confining a history to one group of mutation types makes the devices edit the same records.
export const TYPE_PATTERN_BY_WORKLOAD = {
  all: /./,
  assessments: /Assessment|Hazard|Briefing/,
  gear: /Gear/,
  jobs: /Client|Job|Appointment|Task|Photo/,
  invoices: /Invoice|deleteJob|Profile/,
};

function defineStep(type, weight, fields = {}) {
  const model = { type: fc.constant(type), deviceIndex: fc.nat(2), ...fields };
  return { weight, arbitrary: fc.record(model, { noNullPrototype: true }) };
}

const stepArbitrary = fc.oneof(
  defineStep('saveEdit', 36, {
    seed: fc.noShrink(fc.integer()),
    mutationCount: fc.constantFrom(1, 1, 2),
  }),
  defineStep('syncDevice', 10),
  defineStep('deliverRequest', 10),
  defineStep('injectNetworkFault', 16, { fault: fc.constantFrom(...NETWORK_FAULTS) }),
  defineStep('repeatLastPush', 2),
  defineStep('setConnected', 4, { isConnected: fc.boolean() }),
  defineStep('setClock', 2, { year: fc.constantFrom(2027, 1970, 2026, 2099) }),
  defineStep('expireSession', 2),
  defineStep('scheduleKill', 7, { writeCount: fc.nat(8) }),
  defineStep('restartApp', 2),
  defineStep('fillStorage', 2, { writeCount: fc.nat(8) }),
  defineStep('corruptBucket', 1, { bucketIndex: fc.nat(50), isRemoved: fc.boolean() }),
  defineStep('takeOwnership', 1),
);

export const historyArbitrary = fc.noBias(
  fc.record(
    {
      workload: fc.constantFrom('all', 'assessments', ...Object.keys(TYPE_PATTERN_BY_WORKLOAD)),
      steps: fc.array(stepArbitrary, { maxLength: 100, size: 'max' }),
    },
    { noNullPrototype: true },
  ),
);
