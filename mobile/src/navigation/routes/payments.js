export default [
  {
    name: 'Calculator',
    screen: () => require('../../screens/payments/CalculatorScreen.js').default,
    path: 'calculator',
    tab: 'Guide',
  },
  // No `path`: the route's params hold the income.
  { name: 'Estimate', screen: () => require('../../screens/payments/EstimateScreen.js').default, tab: 'Guide' },
  {
    name: 'SavedCalculations',
    screen: () => require('../../screens/payments/SavedCalculationsScreen.js').default,
    path: 'calculations',
    tab: 'Guide',
  },
  {
    name: 'SavedCalculation',
    screen: () => require('../../screens/payments/SavedCalculationScreen.js').default,
    path: 'calculations/:id',
    tab: 'Guide',
  },
];
