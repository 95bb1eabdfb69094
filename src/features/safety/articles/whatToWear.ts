import type { SafetyArticle } from '../safetyArticle';

export const whatToWear: SafetyArticle<'what-to-wear'> = {
  id: 'what-to-wear',
  title: 'What to wear',
  summary: 'Aloft and on the ground',
  category: 'ppe',
  topics: ['equipment'],
  keywords:
    'personal protective equipment clothing helmet chainsaw trousers boots gloves visor ear defenders',
  body: `
> - No clothing gives complete protection from a chainsaw.
> - In the tree, wear a climbing helmet and all-round leg protection.
> - Replace anything that has been cut or taken a hard knock.

## In the tree

These are the standards used in Great Britain. Look for them on the label. Other countries have their own.

- **Helmet:** EN 12492, with the chinstrap fastened.
- **Eyes:** a mesh visor to EN 1731 or glasses to EN 166.
- **Ears:** defenders to EN 352.
- **Legs:** Type C chainsaw trousers, which protect all round. Type A covers the front, and needs justifying in your risk assessment.
- **Hands:** gloves that suit the task, chosen in your risk assessment.
- **Feet:** chainsaw boots with good grip.

## On the ground

Wear an industrial helmet to EN 397. With a saw, add eye, ear, leg and foot protection. Near traffic, add high-visibility clothing. Near a chipper, protect your eyes and ears and wear nothing loose.

## Reading a trouser label

The class is the chain speed used in the test. It isn’t a promise to stop your saw.

- **Class 1:** 20 m/s
- **Class 2:** 24 m/s
- **Class 3:** 28 m/s

Newer clothing is marked EN ISO 11393, which replaces EN 381.
`,
  sources: [
    {
      title: 'Protective equipment for tree work',
      publisher: 'HSE',
      url: 'https://www.hse.gov.uk/treework/safety-topics/ppe.htm',
    },
    {
      title: 'Chainsaw PPE guide',
      publisher: 'Best Workwear',
      url: 'https://www.bestworkwear.co.uk/chainsaw-ppe-guide',
    },
    {
      title: 'Chainsaw clothing standards',
      publisher: 'Bunzl Greenham catalogue',
      url: 'https://user-q8vgqnu.cld.bz/Bunzl-Greenham-Product-Catalogue-Edition-25/76',
    },
  ],
};
