import type { SafetyArticle } from '../safetyArticle';
import { HSE_CLIMBING_LEAFLET } from '../sharedSources';

export const aerialRescue: SafetyArticle<'aerial-rescue'> = {
  id: 'aerial-rescue',
  title: 'Aerial rescue',
  summary: 'A climber hurt or suspended',
  category: 'first_aid',
  isEmergency: true,
  topics: ['first_aid'],
  keywords: 'suspension trauma harness hanging faint unconscious injured',
  body: `
> - The rescuer’s safety comes first.
> - Hanging still in a harness is dangerous in itself. Get them down as soon as you safely can.

## What to do

1. **Stop all work and call up.** Can they answer? Can they move? If they are bleeding, tell them to press on it.
2. **Call the emergency services** (999 or 112 in the UK). Say the casualty is up a tree and how high. Give the location and meeting point.
3. **Look for what hurt them:** a cut rope, a split stem, a hanging load, wasps. **If a power line is involved, stay away from the tree** until the network operator says it’s safe.
4. **Use the lowest-risk way down.** If their system is sound and they can work it, talk them down.
5. **If not, a trained rescuer goes up** with the rescue kit, on their own system and sound anchors.
6. **Make the casualty safe.** Stop and secure their saw, deal with severe bleeding and keep their airway open. Check their ropes and harness before relying on them.
7. **Bring them down under control,** by a method you have practised.
8. **Give normal first aid.** Lay a drowsy or unconscious person down, in the recovery position if they are breathing normally. If they are unresponsive and not breathing normally, start CPR.

## While they are suspended

Watch for faintness, sickness, hot flushes, tingling, anxiety or disturbed sight. About one in five people who hang motionless show these signs within 10 minutes.

If they are conscious and can’t be freed yet, raising their legs may help.

The old advice to keep a rescued climber sitting up has no evidence behind it and may do harm.

## Before every climb

- Have at least two people on site. One stays on the ground, trained and equipped to rescue at once.
- Lay out the rescue kit and name the rescuer.
- Write down the address, grid reference and meeting point.
`,
  sources: [
    {
      title: 'Tree rescue manual: assessing the casualty’s situation',
      publisher: 'Arboriculture Australia',
      url: 'https://ereader.trees.org.au/tree-rescue-manual/0284738001696197568/p19',
    },
    {
      title: 'Aerial tree rescue (AFAG402)',
      publisher: 'HSE',
      url: 'https://www.hse.gov.uk/pubns/afag402.htm',
    },
    {
      title: 'First aid after harness suspension',
      publisher: 'HSE',
      url: 'https://www.hse.gov.uk/firstaid/whats-new/harness.htm',
    },
    {
      title: 'Harness suspension advice confirmed',
      publisher: 'Unionsafety',
      url: 'http://unionsafety.eu/docs/HSNewsItems09/HarnessSuspensionFirstAidAdviceConfirmedByHSE.html',
    },
    HSE_CLIMBING_LEAFLET,
    {
      title: 'Tree climbing and aerial rescue',
      publisher: 'Scott Fraser Training',
      url: 'https://www.scottfrasertraining.co.uk/blog/tree-climbing-aerial-rescue',
    },
  ],
};
