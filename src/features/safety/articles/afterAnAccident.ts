import type { SafetyArticle } from '../safetyArticle';

export const afterAnAccident: SafetyArticle<'after-an-accident'> = {
  id: 'after-an-accident',
  title: 'After an accident',
  summary: 'What to record and report',
  category: 'first_aid',
  topics: [],
  keywords: 'RIDDOR reporting incident injury near miss',
  body: `
> - Care for the casualty and make the site safe first.
> - Write down what happened the same day.
> - Serious accidents have legal reporting deadlines.

## On the day

1. **Stop work.** Move only what you must to make people safe.
2. **Record it:** the time, place, task, injuries and witnesses. Take photos.
3. **Set aside the kit involved** until it has been examined.
4. **Review the risk assessment** before anyone starts again.

## Reporting in Great Britain

The rules are called RIDDOR, and reports go to HSE.

- **A death, specified injury or listed dangerous occurrence:** notify without delay, and report within 10 days. Specified injuries include amputations, and fractures other than of fingers, thumbs and toes.
- **A member of the public** taken straight to hospital for treatment is reportable too.
- **Unable to do normal work for more than 7 days:** report within 15 days of the accident.
- **Unable to for more than 3 days:** record it.

Keep the records for 3 years.

## In other countries

Deadlines differ and can be much shorter. Ring your workplace safety regulator straight away.
`,
  sources: [
    {
      title: 'Reporting work-related injuries',
      publisher: 'Ashfords',
      url: 'https://www.ashfords.co.uk/insights/articles/reporting-work-related-injuries-disease-dangerous-occurrences-how-to-avoid-a-criminal-offence',
    },
    {
      title: 'Keeping accident records',
      publisher: 'Labour Research Department',
      url: 'https://www.lrdpublications.org.uk/printarticle.php?id=idm140063318706304&iss=2091&pub=bk',
    },
    {
      title: 'Accidents and incidents',
      publisher: 'North East Lincolnshire Council, home page',
      url: 'https://nelincs.gov.uk',
    },
  ],
};
