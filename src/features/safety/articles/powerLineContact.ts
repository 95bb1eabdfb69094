import type { SafetyArticle } from '../safetyArticle';

export const powerLineContact: SafetyArticle<'power-line-contact'> = {
  id: 'power-line-contact',
  title: 'Power line contact',
  summary: 'A line is touched or down',
  category: 'first_aid',
  isEmergency: true,
  topics: ['first_aid', 'power_lines'],
  keywords: 'electric shock electricity electrocution fallen wires cables lines',
  body: `
> - Don’t go to the casualty. The tree, ropes and ground may all be live.
> - A line that seems dead can come back on without warning.

## What to do

1. **Stay well back and shout a warning.** Touch nothing and nobody in contact with the line.
2. **If you are close, shuffle away** with your feet together. Get as far away as you can.
3. **In a vehicle or machine, stay put.** If fire forces you out, jump clear and land with your feet together. Never touch the machine and the ground at once.
4. **Call the emergency services** (999 or 112 in the UK). Say that a power line is involved.
5. **Call the network operator** (105 in Great Britain).
6. **Keep everyone away** until the operator confirms it’s safe.
7. **Only then give first aid.** If they are unresponsive and not breathing normally, start CPR.

## Why you shuffle

Voltage spreads out through the ground. A stride puts your feet at different voltages, and current flows through you between them.

## Even if nobody is hurt

Tell the operator about every contact. A damaged line can fail later.
`,
  sources: [
    {
      title: 'Look out, look up!',
      publisher: 'Energy Networks Association, UK',
      url: 'https://www.energynetworks.org/campaigns/look-out-look-up',
    },
    {
      title: 'What to do in an electrical emergency',
      publisher: 'Aurora Energy, New Zealand',
      url: 'https://auroraenergy.co.nz/for-home-and-business/safety-around-your-property/what-to-do-in-an-electrical-emergency',
    },
    {
      title: 'Fallen power lines',
      publisher: 'Waipā Networks, New Zealand',
      url: 'https://waipanetworks.co.nz/safety/in-an-emergency/',
    },
    {
      title: 'Safe working near electricity',
      publisher: 'Pro Arb magazine',
      url: 'https://proarbmagazine.com/safe-working-near-electricity/',
    },
  ],
};
