export default [
  {
    name: 'Vaccinations',
    screen: () => require('../../screens/vaccines/VaccinationsScreen.js').default,
    path: 'vaccinations',
    tab: 'Guide',
  },
  {
    name: 'Visit',
    screen: () => require('../../screens/vaccines/VisitScreen.js').default,
    path: 'vaccinations/:visitKey',
  },
  { name: 'MarkDoses', screen: () => require('../../screens/vaccines/MarkDosesScreen.js').default },
];
