import type { SafetyArticle } from '../safetyArticle';
import { SITE_AUDIT_FORM } from '../sharedSources';

export const groundAndMachines: SafetyArticle<'ground-and-machines'> = {
  id: 'ground-and-machines',
  title: 'Ground and machines',
  summary: 'Buried services and chippers',
  category: 'site_hazards',
  topics: ['ground', 'equipment'],
  keywords: 'underground cables pipes stump grinder grinding slope fuel MEWP platform',
  body: `
> - Assume there are buried cables and pipes until you have checked.
> - Keep your footing and escape routes clear.
> - Keep every rope away from the chipper.

## Walk the site

- Mark or remove holes, wire and sharp litter.
- Look for soft ground and slopes before bringing in a machine. Use pads under outriggers, and chock the wheels.
- Keep tools in one place, and stack cut branches as you go.
- Refuel in one spot, away from water and lawns, with a spill kit to hand.

## Before grinding or digging

1. **Get the utility plans,** and ask the client. Private supplies are often missing from plans.
2. **Look for clues:** covers, meters, lamp posts and patched surfaces.
3. **Scan with a cable locator** and mark the routes. A clear scan doesn’t prove the ground is clear.
4. **Dig trial holes with care** where a service may be close. A live cable can look just like a pipe.

If you hit something, stop, get everyone away and call its owner.

## Feeding a chipper

- Test the stop bar and check the guards first.
- Wear nothing loose, and check each armful for ropes.
- Stand to one side and feed the thick end first.
- Use a push stick for short pieces, never a hand or foot.
- To clear a blockage, switch off, take out the key and wait until everything has stopped.
`,
  sources: [
    {
      title: 'Underground services and safe digging',
      publisher: 'Rospower',
      url: 'https://rospower.co.uk/resources/underground-services-safe-digging/',
    },
    {
      title: 'Buried services',
      publisher: 'VGC Group',
      url: 'https://vgcgroup.co.uk/staff/staying-safe-well/buried-services/',
    },
    SITE_AUDIT_FORM,
    {
      title: 'Tree crew safety audit',
      publisher: 'SafetyCulture public library',
      url: 'https://public-library.safetyculture.io/products/ace-tree-enterprises-inc-crew-safety-audit',
    },
  ],
};
