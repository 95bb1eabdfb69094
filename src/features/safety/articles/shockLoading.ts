import type { SafetyArticle } from '../safetyArticle';

export const shockLoading: SafetyArticle<'shock-loading'> = {
  id: 'shock-loading',
  title: 'Loads and shock forces',
  summary: 'Why a small piece pulls hard',
  category: 'rigging',
  topics: ['log_weight', 'equipment'],
  keywords: 'loading log weight lowering negative snatching block WLL SWL',
  body: `
> - A falling piece loads the rigging with a multiple of its weight.
> - Less weight means less force, so keep pieces small.
> - Let it run. Don’t stop it dead.

## Weight is only the start

A log weight estimate is for a piece hanging still. Never compare it directly with your kit’s rating if the piece will drop.

The block carries both legs of the rope. When they run side by side, the block, sling and anchor take roughly double the load in the line, before any shock is added.

Forces are highest in **negative rigging,** where the block is below the piece, which falls freely before the rope catches it.

## Keeping forces down

- **Go smaller.** In a field study, the mass of the piece was the best predictor of force.
- **Rig from above** where there is a sound anchor, and take out the slack.
- **Shorten the fall.** In negative rigging, set the block close below the cut.
- **Slow it gradually** with a lowering device. Still size the system for a dead stop, because ropes jam.

## Find the weakest part

Have a trained person estimate the peak force. Keep it within the **working load limit** of every rope, sling, block and connector. That limit is far below the breaking strength.

The tree is part of the system and carries no rating. A decayed or cracked stem may not survive a shock load, and the climber may be tied to it.

## On the lowering line

- Agree the wraps and the landing spot before the cut.
- Stand outside the drop zone, clear of loose rope.
- Never wrap the line round your hand or body.
- After a hard catch, stop and inspect the kit and the anchor.
`,
  sources: [
    {
      title: 'Rigging and the likelihood of failure',
      publisher: 'TCI Magazine',
      url: 'https://tcimag.tcia.org/tree-care/rigging-and-the-likelihood-of-failure/',
    },
    {
      title: 'Field study of rigging forces',
      publisher: 'Arboriculture & Urban Forestry',
      url: 'https://auf.isa-arbor.com/content/35/2/68',
    },
    {
      title: 'Technical rigging',
      publisher: 'Samson Rope',
      url: 'https://www.samsonrope.com/resources/arborist/technical-aspects-of-rigging',
    },
    {
      title: 'Loads at the rigging point',
      publisher: 'Treetools, New Zealand',
      url: 'https://treetools.co.nz/_blog/Blog/post/reverse-thinking-top-of-the-tree-rigging/',
    },
    {
      title: 'Pre-climbing inspections',
      publisher: 'Townsend Corporation',
      url: 'https://www.townsendcorporation.com/safety/safety-matters-blog/april-2019/conducting-pre-climbing-inspections',
    },
  ],
};
