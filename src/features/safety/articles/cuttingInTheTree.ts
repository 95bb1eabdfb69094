import type { SafetyArticle } from '../safetyArticle';

export const cuttingInTheTree: SafetyArticle<'cutting-in-the-tree'> = {
  id: 'cutting-in-the-tree',
  title: 'Cutting in the tree',
  summary: 'Using a top-handled saw',
  category: 'chainsaw_use',
  topics: [],
  keywords: 'chainsaws one-handed aloft trapped stuck work position',
  body: `
> - Get a secure position first, so both hands are free for the saw.
> - Never hold the piece you are cutting, or try to catch it.
> - A top-handled saw is for trained users off the ground. On the ground, use a rear-handled saw.

## For every cut

1. **Tie in twice and get stable.** Have a second attachment, such as a lanyard, so that one cut rope can’t drop you. A redirect stops a swing, and a sling makes a foothold.
2. **Get the height right:** the saw at hip level for horizontal limbs, and just below the breastbone for upright stems.
3. **Find every rope.** Keep them clear of the bar and of the falling piece.
4. **Warn the ground crew** and wait for their answer.
5. **Start with the chain brake on,** holding the saw to one side of you.
6. **Cut with both hands,** out of line with the bar.
7. **Brake on or engine off** before you lower the saw onto its strop.

## One-handed use

One hand can’t control a saw that skates, bounces or kicks back, and the free arm ends up near the chain.

Makers allow it only when no two-handed position is possible, you need the other hand for support, and the saw is at full stretch and out of line with your body. For thin wood at the tips, use a handsaw.

## If the saw is trapped

1. Switch it off.
2. Secure it to the tree on the trunk side of the cut, or to a separate tool line, so the limb can’t drag you with it.
3. Lift the branch to open the cut and ease the saw out.
`,
  sources: [
    {
      title: 'Safe working methods with top-handled chainsaws',
      publisher: 'HSE',
      url: 'https://www.hse.gov.uk/research/crr_htm/crr01402.htm',
    },
    {
      title: 'Top-handled chainsaw guidance, quoting HSE',
      publisher: 'Briants of Risborough',
      url: 'https://briantsofrisborough.co.uk/top-handle-chainsaw-guidance',
    },
    {
      title: 'Saw manual: one-handed use and trapped saws',
      publisher: 'Oregon, copy',
      url: 'https://manualslib.fr/manual/600608/Oregon-Pn2500N.html?page=80',
    },
    {
      title: 'Saw manual: work position',
      publisher: 'Scheppach, copy',
      url: 'https://esmanual.top/manual/217536/Scheppach-Csp2540.html?page=47',
    },
    {
      title: 'Saw manual: starting in the tree',
      publisher: 'Hornbach, copy',
      url: 'https://manualslib.mx/manual/183557/Hornbach-Cj-300.html?page=34',
    },
  ],
};
