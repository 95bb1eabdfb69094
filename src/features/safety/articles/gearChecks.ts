import type { SafetyArticle } from '../safetyArticle';

export const gearChecks: SafetyArticle<'gear-checks'> = {
  id: 'gear-checks',
  title: 'Gear checks',
  summary: 'What to look for, when to retire',
  category: 'ppe',
  topics: ['equipment'],
  keywords:
    'LOLER inspection examination pre-use kit ropes harness carabiner karabiner lifespan quarantine',
  body: `
> - Check your kit by eye and by hand before every use.
> - If in doubt, take it out of use.
> - Your own checks don’t replace a formal examination.

## Before every use

- **Ropes and hitch cords:** run the whole length through your hands. Look for cuts, heavy furring, glazing and stains. Feel for soft or hard spots. Check the ends and splices.
- **Harness:** check the bridge, attachment points and both sides of the stitching. Look at the webbing under the buckles.
- **Carabiners:** the gate must close and lock by itself, every time.
- **Devices and pulleys:** look for cracks, bending, corrosion and rope wear. Try them at ground level.

## When to retire it

Follow your maker’s instructions. Petzl, for example, says to retire and destroy kit:

- after a major fall or a failed inspection;
- if you doubt it or don’t know its history;
- if it is textile or plastic and was **made** over 10 years ago. Metal has no fixed limit.

That age is a ceiling. Teufelberger allows it only with very light use and good storage, so expect working kit to wear out much sooner.

## Examinations in Great Britain

The lifting regulations, LOLER, require a thorough examination by a competent, impartial person at least:

- **every 6 months** for kit that lifts people, and for lifting accessories;
- **every 12 months** for other lifting equipment;
- after any event that may have damaged it.

Rigging slings and connectors can count as accessories, so use 6 months unless your examiner sets 12.

Inspect kit between examinations too, and record those inspections in writing. Mark each item so it can be traced. Keep each report for 2 years or until the next one, whichever is later.
`,
  sources: [
    {
      title: 'When should I retire my equipment?',
      publisher: 'Petzl',
      url: 'https://www.petzl.com/NO/en/Sport/FAQ/when-should-i-retire-my-equipment',
    },
    {
      title: 'Harness manual: lifetime',
      publisher: 'Petzl, copy',
      url: 'https://manualslib.mx/manual/232745/Petzl-Navaho-Bod.html?page=6',
    },
    {
      title: 'Harness inspection procedure',
      publisher: 'Petzl, copy',
      url: 'https://de.scribd.com/document/319595420/verif-EPI-harnais-PRO-procedure-EN-1-pdf',
    },
    {
      title: 'Equipment inspection checklist',
      publisher: 'Copy on Scribd',
      url: 'https://www.scribd.com/document/50437452/EQUIPMENT-INSPECTION-CHECKLIST',
    },
    {
      title: 'Product manual: service life',
      publisher: 'Teufelberger, copy',
      url: 'https://manualshive.com/en/manual/teufelberger/prowork-its/1093398?page=14',
    },
    {
      title: 'LOLER inspections',
      publisher: 'The Whole Tree Company',
      url: 'https://thewholetreecompany.co.uk/loler-inspections-oxfordshire/',
    },
    {
      title: 'LOLER examinations and examiners',
      publisher: 'Red Stag Training',
      url: 'http://www.redstagtraining.co.uk/loler/',
    },
    {
      title: 'LOLER 1998, regulation 10',
      publisher: 'legislation.gov.uk',
      url: 'https://www.legislation.gov.uk/uksi/1998/2307/regulation/10/made?view=plain',
    },
    {
      title: 'LOLER 1998, regulation 11',
      publisher: 'legislation.gov.uk',
      url: 'https://legislation.gov.uk/uksi/1998/2307/regulation/11/2020-12-31',
    },
  ],
};
