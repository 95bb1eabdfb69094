import type { SafetyArticle } from '../safetyArticle';
import {
  HSE_CLIMBING_LEAFLET,
  HSE_TREE_CLIMBING,
  TREE_INSPECTION_CHECKLIST,
} from '../sharedSources';

export const beforeYouClimb: SafetyArticle<'before-you-climb'> = {
  id: 'before-you-climb',
  title: 'Before you climb',
  summary: 'Tree, site and crew checks',
  category: 'working_at_height',
  topics: ['tree_condition'],
  keywords: 'pre-climb climbing inspection decay fungi deadwood hangers ash dieback MEWP',
  body: `
> - Climb only when there is no safer, practical way to do the job.
> - Inspect the whole tree from the ground, roots first.
> - No rescuer on site, no climb.

## Does it need climbing?

Think first about working from the ground or from a platform (MEWP).

In Great Britain, you may use rope and harness only if your assessment shows it is safe, safer equipment isn’t reasonably practicable, and you and enough of the crew are trained, rescue included.

## Read the tree

Walk right round it, close up and from a distance.

1. **Roots:** lifting or cracked soil, damaged roots, fungi at the base.
2. **Stem:** cavities, cracks and loose bark. Tap it with a mallet and listen for hollows. Ivy can hide all of these.
3. **Forks:** splits, and tight unions with bark trapped inside.
4. **Crown:** deadwood, broken branches left hanging, and limbs under tension after a storm.
5. **Anything else in it:** wires behind foliage, nests, wasps and bees.

If you find something you can’t judge, inspect further or change the method.

## Ash dieback

Don’t assume that an affected ash will hold an anchor. Use machinery where you can. If it must be felled by hand, use a winch instead of driving wedges, and clear your escape routes first.

## Agree the plan

- Anchors, route and order of work.
- The drop zone and the calls you will use.
- Who rescues, with which kit.
- The weather that will stop the job.

Everyone gets a say. If the job changes, review the risk assessment.
`,
  sources: [
    HSE_TREE_CLIMBING,
    {
      title: 'Work at Height Regulations 2005, Schedule 5',
      publisher: 'legislation.gov.uk',
      url: 'https://www.legislation.gov.uk/uksi/2005/735/schedule/5',
    },
    HSE_CLIMBING_LEAFLET,
    TREE_INSPECTION_CHECKLIST,
    {
      title: 'Assessing ash dieback trees',
      publisher: 'Arbtalk forum',
      url: 'https://arbtalk.co.uk/forums/topic/118057-risk-assessment-for-dealing-with-ash-dieback-trees/?comment=1756821&do=findComment',
    },
  ],
};
