import type { SafetyArticle } from '../safetyArticle';

export const publicAndDropZones: SafetyArticle<'public-and-drop-zones'> = {
  id: 'public-and-drop-zones',
  title: 'The public and drop zones',
  summary: 'Paths, roads and agreed calls',
  category: 'site_hazards',
  topics: ['public_access'],
  keywords: 'access traffic footpath pedestrians signs barriers',
  body: `
> - Mark the drop zone, where anything could land, before the first cut.
> - Nobody goes in until the climber has stopped and answered.
> - Signs alone won’t stop people.

## Set out the site

- Allow for timber that bounces, rolls or swings.
- Put signs on every approach and barriers round the work.
- On a busy path or open site, add people to watch, or arrange a diversion or closure.
- Ask the household to keep children and pets indoors.
- Move cars. Protect glass and roofs, or lower the pieces above them.

## Call and answer

Agree the words, hand signals or headsets before the saws start.

1. **The climber warns** before each cut.
2. **The ground crew look, then answer.** No answer, no cut.
3. **To go in, ask first.** Wait until the climber has stopped and says so.
4. **Anyone can call “Stop”,** and everyone stops.

## Beside a road

Get the road authority’s permission first, and use people trained in traffic management. Set out signs and cones before unloading, and wear high-visibility clothing.
`,
  sources: [
    {
      title: 'Managing public access',
      publisher: 'HSE',
      url: 'https://www.hse.gov.uk/treework/site-management/public-access.htm',
    },
    {
      title: 'Managing traffic',
      publisher: 'HSE',
      url: 'https://www.hse.gov.uk/treework/site-management/traffic.htm',
    },
    {
      title: 'Audit based on Arboricultural Association Safety Guide 1',
      publisher: 'SafetyCulture public library',
      url: 'https://public-library.safetyculture.io/products/tpt-arboricultural-association-safety-guide-1-audit',
    },
  ],
};
