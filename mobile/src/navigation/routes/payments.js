import CalculatorScreen from '../../screens/payments/CalculatorScreen.js';
import EstimateScreen from '../../screens/payments/EstimateScreen.js';
import SavedCalculationScreen from '../../screens/payments/SavedCalculationScreen.js';
import SavedCalculationsScreen from '../../screens/payments/SavedCalculationsScreen.js';

export default [
  { name: 'Calculator', screen: () => CalculatorScreen, path: 'calculator', tab: 'Guide' },
  // No `path`: the route's params hold the income.
  { name: 'Estimate', screen: () => EstimateScreen, tab: 'Guide' },
  { name: 'SavedCalculations', screen: () => SavedCalculationsScreen, path: 'calculations', tab: 'Guide' },
  { name: 'SavedCalculation', screen: () => SavedCalculationScreen, path: 'calculations/:id', tab: 'Guide' },
];
