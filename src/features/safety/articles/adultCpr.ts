import type { SafetyArticle } from '../safetyArticle';

export const adultCpr: SafetyArticle<'adult-cpr'> = {
  id: 'adult-cpr',
  title: 'Not breathing',
  summary: 'CPR for an adult',
  category: 'first_aid',
  isEmergency: true,
  topics: ['first_aid'],
  keywords: 'cardiac arrest heart unconscious collapsed defibrillator AED resuscitation',
  body: `
> - No response and no normal breathing: start CPR.
> - Gasping is not normal breathing.

## What to do

1. **Check it’s safe.** Don’t touch anyone who may still be in contact with electricity.
2. **Check them.** Shout and tap their shoulders. Tilt the head back, lift the chin and look for normal breathing for up to 10 seconds.
3. **Call an ambulance** (999 or 112 in the UK) on speakerphone. Send someone for a defibrillator. If you are alone, stay with the casualty.
4. **Give 30 chest compressions.** Put both hands on the centre of the chest, arms straight. Push down 5–6 cm, 100–120 times a minute, and let the chest rise each time.
5. **Give 2 breaths.** Tilt the head, lift the chin, pinch the nose and blow until the chest rises. If you can’t, give compressions without a break.
6. **Use the defibrillator** as soon as it arrives. Switch it on and do what it says.
7. **Keep going, 30 then 2,** until help takes over or they breathe normally. Swap with someone as you tire.

## If they are breathing normally

Don’t give CPR. Call an ambulance, put them in the recovery position and keep watching their breathing. After a fall, keep the airway open where they lie, and follow the call handler’s advice on moving them.
`,
  sources: [
    {
      title: 'How to do CPR on an adult',
      publisher: 'St John Ambulance',
      url: 'https://www.sja.org.uk/get-advice/first-aid-advice/unresponsive-casualty/how-to-do-cpr-on-an-adult/',
    },
    {
      title: 'Adult CPR',
      publisher: 'ProCPR',
      url: 'https://www.procpr.uk/training/video/adult-cpr-uk',
    },
    {
      title: 'How to perform CPR',
      publisher: 'DS Medical',
      url: 'https://www.dsmedical.co.uk/how-to-perform-cpr-i50',
    },
  ],
};
