import type { SafetyArticle } from '../safetyArticle';

export const severeBleeding: SafetyArticle<'severe-bleeding'> = {
  id: 'severe-bleeding',
  title: 'Severe bleeding',
  summary: 'Pressure and tourniquets',
  category: 'first_aid',
  isEmergency: true,
  topics: ['first_aid'],
  keywords: 'blood wound chainsaw cuts injury haemostatic dressing',
  body: `
> - Press hard on the wound and keep pressing.
> - Get an ambulance on its way.
> - Once a tourniquet is on, leave it on.

## What to do

1. **Check it’s safe.** Stop the saw. Look up for hanging timber and wires.
2. **Call an ambulance** (999 or 112 in the UK). Have someone else ring, or use speakerphone so your hands are free.
3. **Press hard, right on the wound,** with a dressing, clean cloth or your hand. If something is stuck in it, leave it there and press on either side.
4. **Add a haemostatic dressing** if you have one. It helps the blood clot. Follow the packet and keep pressing.
5. **Arm or leg still bleeding heavily? Fit a tourniquet** 5–7 cm above the wound, on the side nearer the heart and never on a joint.
6. **Tighten until the bleeding stops,** even though it hurts. Note the time.
7. **Keep them lying down, still and warm.** If they stop responding and aren’t breathing normally, start CPR.

## Old advice to forget

- Don’t loosen a tourniquet now and then. Only a clinician releases it.
- Don’t spend time raising the limb or finding pressure points.

## Before you need it

Keep the first-aid kit at the tree, not in a truck that may leave to tip. A climber carries their own dressing, within reach of either hand.
`,
  sources: [
    {
      title: 'Life-threatening bleeding',
      publisher: 'NucoPlus',
      url: 'https://elearning.nucoplus.com/?p=13525',
    },
    {
      title: 'Tourniquets',
      publisher: 'First Aid for Life',
      url: 'https://firstaidforlife.org.uk/tourniquets/',
    },
    {
      title: 'Bleeding and shock: tourniquet',
      publisher: 'eFirstAid',
      url: 'https://efirstaid-elearn.com/courses/hltaid003-provide-first-aid/lessons/module-9-bleeding-and-shock/topic/tourniquet/',
    },
  ],
};
