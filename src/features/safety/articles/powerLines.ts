import type { ArticleContent, ArticleSource, SafetyArticle } from '../safetyArticle';

const GENERAL_SOURCES: ArticleSource[] = [
  {
    title: 'Tree work near power lines',
    publisher: 'HSE, Great Britain',
    url: 'https://www.hse.gov.uk/treework/safety-topics/power-lines.htm',
  },
  {
    title: 'Overhead power lines',
    publisher: 'HSE, Great Britain',
    url: 'https://www.hse.gov.uk/electricity/information/overhead.htm',
  },
];

// One country's distance is unsafe in another, so each region's content has at most its own.
function buildContent(
  distanceSection: string,
  distanceSources: ArticleSource[] = [],
): ArticleContent {
  const body = `
> - Treat every line as live until its owner confirms otherwise.
> - Electricity can jump a gap, and kill without contact.
> - Distances differ by country. Never use another country’s figure.
${distanceSection}
This page follows your phone’s region setting. Check that it matches where you work.

## Before work starts

1. **Find every line.** Look through the crown, over the drop zone and along the way in. A wire on a wooden pole may not be a phone line.
2. **Allow for reach.** Count anywhere that timber, ropes, poles or a platform could swing or fall.
3. **Call the network operator** and agree a disconnection. Allow time for it.
4. **Record what was agreed** and who confirmed it, then brief the crew.

Damp or dirty wood, plastic and rubber can all carry a fatal shock. Don’t rely on gloves or boots.
`;
  return { body, sources: [...distanceSources, ...GENERAL_SOURCES] };
}

const DEFAULT_CONTENT = buildContent(`
## Distance where you are

Throwline has no figure for your country. **Ask the network operator** how far away to stay before you start.
`);

const GB_CONTENT = buildContent(`
## Distance in Great Britain

Consult the network operator before any tree work within **10 m** of a line. Measure along the ground from directly below the nearest wire.
`);

const US_CONTENT = buildContent(
  `
## Distance in the United States

Work within **10 ft** of a line of up to 50 kV is line-clearance work, for qualified people only. Add 4 in for every further 10 kV. The industry standard, ANSI Z133, counts communication lines too.
`,
  [
    {
      title: 'Line-clearance tree trimming, 29 CFR 1910',
      publisher: 'Cornell Law School, United States',
      url: 'https://law.cornell.edu/definitions/index.php?def_id=71daee55458abfb35c1e8643830e2bb7&height=800&iframe=true&term_occur=999&term_src=Title%3A29%3ASubtitle%3AB%3AChapter%3AXVII%3APart%3A1910%3ASubpart%3AR%3A1910.268&width=840',
    },
    {
      title: 'Work practices near utility conductors',
      publisher: 'TCI Magazine, United States',
      url: 'https://tcimag.tcia.org/safety/part-5-work-practices-near-utility-conductors-different-categories-of-tree-workers/',
    },
  ],
);

const AU_CONTENT = buildContent(
  `
## Distance in Australia

In Queensland, general safety advice is to stay at least **3 m** away. That isn’t permission to cut at that distance, and other states and territories have their own rules. Ask the network operator what applies to your job.
`,
  [
    {
      title: 'Respect the power',
      publisher: 'Electrical Safety Office, Queensland',
      url: 'https://www.electricalsafety.qld.gov.au/electrical-safety-outside-home/respect-power',
    },
  ],
);

export const powerLines: SafetyArticle<'power-lines'> = {
  id: 'power-lines',
  title: 'Working near power lines',
  summary: 'Distances and who to call',
  category: 'site_hazards',
  topics: ['power_lines'],
  keywords: 'overhead electricity wires cables utility DNO flashover',
  ...DEFAULT_CONTENT,
  contentByRegionCode: { GB: GB_CONTENT, US: US_CONTENT, AU: AU_CONTENT },
};
