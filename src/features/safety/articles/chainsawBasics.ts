import type { SafetyArticle } from '../safetyArticle';

export const chainsawBasics: SafetyArticle<'chainsaw-basics'> = {
  id: 'chainsaw-basics',
  title: 'Chainsaw basics',
  summary: 'Checks, grip and kickback',
  category: 'chainsaw_use',
  topics: ['equipment'],
  keywords: 'chainsaws chain brake training refresher certificate ticket',
  body: `
> - Both hands on the saw, thumbs wrapped round the handles.
> - Always know where the tip of the bar is.
> - A chain brake lowers the risk from kickback. It doesn’t prevent it.

## Before you start

- The chain brake and other safety devices work.
- The chain is sharp and tensioned, and the side cover is tight.
- The bar, chain and depth gauges are as the maker specifies. Low depth gauges make kickback worse.
- You are wearing your protective kit and are fit to work. Tell whoever is in charge about prescribed medicine.

## How a saw reacts

- Cutting with the **bottom** of the bar pulls the saw into the wood.
- Cutting with the **top** pushes it back at you, hard if the cut pinches.
- Touching anything with the **upper tip** can throw the bar up at your head. That is kickback.

## Staying in control

- Put the chain brake on to start the saw, and before you walk or take a hand off it.
- Stand firmly, with your head and body out of line with the bar.
- Don’t overreach or cut above shoulder height.
- Read the tension before you cut. Bent timber pinches on one side and springs on the other.
- Look behind the cut for anything the tip could meet.
- Take extra care going back into a cut, and with thin, springy branches.

## Training in Great Britain

To use a saw on or in trees at work, you need training and a certificate of competence, unless you are training under supervision.

HSE advises a refresher every 5 years for full-time users and every 2–3 years for occasional users.
`,
  sources: [
    {
      title: 'Avoiding kickback hazards',
      publisher: 'PF Olsen, New Zealand',
      url: 'https://nz.pfolsen.com/Safety+Bulletins/x_avoiding-kickback-hazards',
    },
    {
      title: 'Reducing the risk of kickback',
      publisher: 'Cornell Small Farms',
      url: 'https://smallfarms.cornell.edu/2018/06/28/chainsaw-safety-part-4-reducing-the-risk-of-chainsaw-kickback-just-say-no-to-kickback/',
    },
    {
      title: 'Chainsaw manual: kickback',
      publisher: 'Greenworks, copy',
      url: 'https://manualshive.com/en/manual/greenworks/2000219/2263456?page=8',
    },
    {
      title: 'Chainsaws at work (INDG317)',
      publisher: 'HSE, copy',
      url: 'https://abcdocz.com/doc/125038/chainsaws-at-work-introduction',
    },
    {
      title: 'Chainsaw training requirements',
      publisher: 'EKT',
      url: 'https://ekt.uk.com/chansaw',
    },
    {
      title: 'Refresher intervals, quoting HSE',
      publisher: 'IOSH forum',
      url: 'https://forum.iosh.co.uk/posts/m609396-What-is-an-occasional-user',
    },
  ],
};
