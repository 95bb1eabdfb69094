import type { HazardCategory } from '../../domain/records/assessment';

interface CategorySuggestions {
  controlsByHazard: Record<string, readonly string[]>;
  /** Offered for a hazard that the assessor describes in their own words. */
  generalControls: readonly string[];
}

// The sources are listed in docs/sources/hazards.md. None gives default ratings.
const HAZARD_LIBRARY: Record<HazardCategory, CategorySuggestions> = {
  power_lines: {
    controlsByHazard: {
      'Line close to the tree': [
        'Network operator consulted',
        'Disconnection agreed',
        'Permit recorded',
        'Line treated as live until confirmed dead',
      ],
      'Timber or machinery could reach a line': [
        'Distance to the line measured',
        'Exclusion zone agreed with the line’s owner',
      ],
      'Wires hidden by foliage': ['Crown checked for wires', 'Drop zone checked for wires'],
    },
    generalControls: [
      'Network operator consulted',
      'Line treated as live',
      'Exclusion zone marked',
    ],
  },
  public_access: {
    controlsByHazard: {
      'Footpath or open site': [
        'Signs on every approach',
        'Barriers round the work area',
        'Lookout posted',
        'Path diverted or closed',
      ],
      'Road traffic': [
        'Permission to work on the road',
        'Trained traffic management',
        'Cones set out',
        'High-visibility clothing worn',
      ],
      'People entering the drop zone': [
        'Drop zone marked',
        'Nobody enters until the climber says so',
        'Calls agreed',
      ],
      'Children or pets': ['Household briefed', 'Kept indoors or away from the work'],
      'Cars, glass or roofs below': ['Moved or protected', 'Sections lowered, not dropped'],
    },
    generalControls: ['Signs on every approach', 'Barriers round the work area', 'Lookout posted'],
  },
  weather: {
    controlsByHazard: {
      'Wind or rain': ['Forecast checked', 'Point to stop work agreed', 'Postpone if it worsens'],
      'Ice or cold': ['No climbing on icy stems', 'Warm breaks', 'Jobs rotated'],
      Lightning: ['Forecast checked', 'Stop and come down at the first thunder'],
      Heat: ['Drinking water on site', 'Regular rests', 'Jobs rotated'],
      'Poor light': ['Finish in daylight', 'Point to stop work agreed'],
      'Fire weather': ['Fire bans checked and obeyed', 'Point to stop work agreed'],
    },
    generalControls: ['Forecast checked', 'Point to stop work agreed'],
  },
  tree_condition: {
    controlsByHazard: {
      'Deadwood or hangers': [
        'Inspected from the ground',
        'Cleared first',
        'Nobody works underneath',
      ],
      'Decay at the base or lifting roots': [
        'Inspected further before work',
        'Platform used instead of climbing',
        'Felled from the ground',
      ],
      'Cavities, cracks or weak forks': ['Stem sounded', 'Every anchor assessed'],
      'Stem hidden by ivy or loose bark': ['Stem sounded', 'Every anchor assessed'],
      'Storm-damaged timber under load': [
        'Inspected from the ground',
        'Cleared first',
        'Nobody works underneath',
      ],
      'Ash dieback': [
        'Machinery used where possible',
        'Winch used to fell',
        'No driven wedges',
        'Escape routes cleared',
      ],
    },
    generalControls: [
      'Inspected from the ground',
      'Every anchor assessed',
      'Nobody works underneath',
    ],
  },
  ground: {
    controlsByHazard: {
      'Soft or sloping ground': ['Pads under outriggers', 'Wheels chocked'],
      'Brash and loose tools': ['Brash stacked as it comes down', 'Tools kept in one area'],
      'Buried services': ['Service plans checked', 'Cable scan before grinding'],
      'Fuel near water or a lawn': ['Fuelling point chosen', 'Spill kit to hand'],
      'Water, holes, wire or needles': ['Site walked before work', 'Marked or removed'],
    },
    generalControls: ['Site walked before work', 'Marked or removed'],
  },
  wildlife: {
    controlsByHazard: {
      'Nesting birds': ['Nest check made and recorded', 'No work if an active nest is found'],
      'Bats or a possible roost': ['Work stopped at any sign of bats', 'Ecologist’s advice taken'],
      'Stinging insects': ['Look and listen before climbing', 'Crew’s allergies known'],
      'Oak processionary moth': [
        'Keep clear of nests and caterpillars',
        'Area cordoned off',
        'Sighting reported',
        'Removed by a specialist',
      ],
      'Ticks, snakes or irritant plants': ['Skin covered', 'First aid for bites and rashes agreed'],
      'Livestock or other animals': ['Look and listen before starting', 'Stock moved'],
    },
    generalControls: ['Look and listen before starting', 'Ecologist’s advice taken'],
  },
  equipment: {
    controlsByHazard: {
      'Fall or anchor failure': [
        'No safer way than climbing',
        'Two anchors and a backup',
        'Kit checked before use',
        'Stopper knots tied',
        'Rescue climber ready with a second kit',
      ],
      Chainsaw: [
        'Trained operators only',
        'Protective clothing worn',
        'Saw checked and maintained',
        'Both hands on the saw',
      ],
      Chipper: [
        'Stop bar and guards working',
        'No ropes or loose clothing nearby',
        'Fed from the side, butt first',
        'Push stick used',
        'Isolated before clearing a blockage',
      ],
      'Rigging overload': [
        'Forces estimated by a trained person',
        'Kept within working load limits',
      ],
      'Platform or ladder': [
        'Clipped to the basket’s anchor',
        'Three points of contact',
        'Ladder set four up, one out',
      ],
      'Noise or vibration': ['Ear protection worn', 'Time on each machine limited'],
      'Heavy lifting': ['Cut into smaller pieces'],
      'Debris from the stump grinder': ['Screens set up'],
    },
    generalControls: [
      'Trained operators only',
      'Kit checked before use',
      'Protective clothing worn',
    ],
  },
};

export function listSuggestedHazards(category: HazardCategory): string[] {
  return Object.keys(HAZARD_LIBRARY[category].controlsByHazard);
}

export function listSuggestedControls(
  category: HazardCategory | null,
  description: string,
): readonly string[] {
  if (category === null) return [];
  const { controlsByHazard, generalControls } = HAZARD_LIBRARY[category];
  return new Map(Object.entries(controlsByHazard)).get(description) ?? generalControls;
}
