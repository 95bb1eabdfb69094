import type { SafetyArticle } from '../safetyArticle';
import { TREE_INSPECTION_CHECKLIST } from '../sharedSources';

export const wildlife: SafetyArticle<'wildlife'> = {
  id: 'wildlife',
  title: 'Wildlife',
  summary: 'Nests, bats and stings',
  category: 'site_hazards',
  topics: ['wildlife'],
  keywords: 'birds nesting season roost wasps bees hornets oak processionary moth OPM ticks',
  body: `
> - Look and listen before you start, and record what you found.
> - An active nest or a sign of bats stops the work.
> - Know who in the crew has an allergy.

## Nesting birds

In England, the Wildlife and Countryside Act 1981 protects eggs, chicks and any nest that is in use or being built. March to August is only a guide, so check in every month.

Watch for birds carrying food or nest material, and look into ivy and holes. If you find an active nest, don’t start.

## Bats

Bats roost in holes, splits and behind loose bark. If you suspect a bat or a roost, stop and ask an ecologist or, in England, Natural England. Don’t handle bats.

Other countries have their own protected species and seasons.

## Wasps, bees and hornets

Watch cavities and the ground for insects coming and going. Keep a quick way down. After a sting, call an ambulance at once for trouble breathing, a swollen tongue or throat, or faintness, and help them use their adrenaline injector if they carry one.

## Oak processionary moth

The caterpillars’ hairs irritate skin, eyes and airways. Keep clear of them and their nests, cordon off the tree and report it. Leave removal to a specialist.
`,
  sources: [
    {
      title: 'Tree felling and nesting birds',
      publisher: 'Royal Borough of Windsor and Maidenhead',
      url: 'https://rbwm.gov.uk/planning-and-building-control/tree-management/tree-strategy-and-policy-guidance/tree-felling',
    },
    {
      title: 'Making sure bats are not affected',
      publisher: 'Arboricultural Association',
      url: 'https://trees.org.uk/Help-Advice/Public/What-should-I-do-to-make-sure-that-Bats-are-not-af',
    },
    {
      title: 'Oak processionary moth',
      publisher: 'A Cut Above Trees',
      url: 'https://www.acutabovetrees.co.uk/about/blog/oak-processionary-moth/',
    },
    TREE_INSPECTION_CHECKLIST,
  ],
};
