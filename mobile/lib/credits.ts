export const CREDITS = [
  {
    topic: 'pictures',
    sources: ['OpenMoji (CC BY-SA 4.0)', 'Emojibase (MIT)', 'Lucide (ISC)'],
  },
  {
    topic: 'words',
    sources: [
      'Keith Vertanen and Per Ola Kristensson (CC BY 4.0)',
      'Tatoeba contributors (CC BY 2.0 FR)',
      'Mozilla Common Voice contributors (CC0)',
      'BYU Perception, Control and Cognition Lab (MIT)',
      'Fainberg, Krause et al. (BSD-3-Clause)',
      'Google, Bastianelli et al., Ben Abacha et al., Babylon Health, LDNOOBW (each CC BY 4.0)',
      'Clinc (CC BY 3.0)',
      'SCOWL (© Kevin Atkinson)',
    ],
  },
  { topic: 'weather', sources: ['Open-Meteo.com, GeoNames (each CC BY 4.0)'] },
  {
    topic: 'forms',
    sources: [
      'RosaeNLG (Apache-2.0, MIT)',
      'Lefff (LGPL-LR)',
      'german-pos-dict (CC BY-SA 4.0)',
      'WordNet (© Princeton University)',
      'Wikipedia (CC BY-SA 3.0)',
      'conjugate-esp, pluralize (each MIT)',
    ],
  },
] as const
