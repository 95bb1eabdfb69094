import type { SafetyArticle } from '../safetyArticle';

export const weather: SafetyArticle<'weather'> = {
  id: 'weather',
  title: 'Weather',
  summary: 'Wind, lightning, heat and cold',
  category: 'site_hazards',
  topics: ['weather'],
  keywords: 'storm thunder rain ice heatstroke exhaustion',
  body: `
> - Check the forecast, and agree what will stop the job before you start.
> - If you hear thunder, come down.
> - Confusion in the heat is an emergency.

## Wind, rain and ice

In Great Britain, work at height must stop when the weather puts people in danger.

Judge the gusts in the crown, not the breeze on the ground. Stop if the climber can’t hold a steady position, calls can’t be heard or pieces drift off course.

Wet or icy bark is slippery, and hitches can grip differently. Come down before cold hands get clumsy, and leave enough daylight for a rescue.

## Lightning

Get into an enclosed building or a hard-topped vehicle with the windows shut. A tree, shed or porch isn’t shelter.

Stay there for at least 30 minutes after the last thunder.

## Heat

Chainsaw clothing traps heat. Drink often, rest in shade and share out the hard work.

Headache, dizziness, sickness, cramp and heavy sweating suggest heat exhaustion.

1. **Get them down** and into somewhere cool.
2. **Take off heavy clothing.** Give water if they are fully awake.
3. **Wet their skin and fan them.** Stay with them.
4. **Call an ambulance** at once if they are confused, have a fit or pass out, or if they are no better after 30 minutes. It may be heatstroke, so keep cooling them.
`,
  sources: [
    {
      title: 'The Work at Height Regulations',
      publisher: 'turfai.co.uk',
      url: 'https://turfai.co.uk/articlepageAI.php?id=3879',
    },
    {
      title: 'Lightning safety',
      publisher: 'Texas Department of Insurance',
      url: 'https://www.tdi.texas.gov/tips/safety/lightning-safety.html',
    },
    {
      title: 'Heat exhaustion and heatstroke',
      publisher: 'Abacus Training',
      url: 'https://abacustraining.co.uk/2021/07/26/2051-2/',
    },
    {
      title: 'Heat exhaustion and heat stroke',
      publisher: 'HealthInfo, New Zealand',
      url: 'https://www.healthinfo.org.nz/heat-exhaustion-heat-stroke.htm',
    },
  ],
};
