import type { SafetyArticle } from '../safetyArticle';
import { HSE_TREE_CLIMBING, SITE_AUDIT_FORM } from '../sharedSources';

export const anchorsAndBackup: SafetyArticle<'anchors-and-backup'> = {
  id: 'anchors-and-backup',
  title: 'Anchors and backup',
  summary: 'Choosing and testing them',
  category: 'working_at_height',
  topics: ['tree_condition'],
  keywords: 'climbing two ropes tie-in point SRT MRT fall slack',
  body: `
> - Use two load-bearing anchors wherever possible.
> - Each must hold you, your kit and any load you can foresee.
> - Keep slack out. Your system holds you in place and isn’t built to catch a fall.

## Choosing an anchor

- Look for sound, living wood and a well-formed union. Size alone proves little: species and condition matter too.
- Keep the rope close to the stem. Leverage grows as it moves out along a branch.
- Check the stem below. An anchor is only as good as what holds it up.
- A line tied off at the base pulls on the top anchor with both legs, so that anchor carries more than your weight.

## Before you leave the ground

1. **See where the rope sits.** It may be over a twig beside the fork you aimed for.
2. **Load it from the ground,** clear of anything that could fall. Watch and listen.
3. **Check your system.** Gates locked, hitch or device gripping, stopper knot tied, enough rope to get down.
4. **Look again** when you reach the anchor.

## The rules in Great Britain

**Work positioning,** such as a moving rope with a friction hitch, needs a backup that prevents or stops a fall. If the backup is a second line, you must be connected to it. Going without is only for when a backup isn’t reasonably practicable.

**Rope access,** such as stationary rope technique (SRT), needs two separately anchored lines, with you on both. One line is allowed only if your assessment shows that a second adds risk, and you take other precautions.

The regulator, HSE, expects tree work to meet these rules in full. Plan for two systems, record the reason for any exception, and check the current industry code of practice.
`,
  sources: [
    HSE_TREE_CLIMBING,
    {
      title: 'Two-rope working update',
      publisher: 'Ground Up Training',
      url: 'https://groundup-training.com/tree-surgery-courses/advanced-training/two-rope-working-update/',
    },
    {
      title: 'Tree rescue manual: work positioning',
      publisher: 'Arboriculture Australia',
      url: 'https://ereader.trees.org.au/tree-rescue-manual/0284738001696197568/p105',
    },
    {
      title: 'Arborist safe work practices',
      publisher: 'WSPS, Canada',
      url: 'https://www.wsps.ca/resource-hub/i/1490496-arborist-industy-safe-work-practices-guide/28',
    },
    SITE_AUDIT_FORM,
  ],
};
