import MarkDosesScreen from '../../screens/vaccines/MarkDosesScreen.js';
import VaccinationsScreen from '../../screens/vaccines/VaccinationsScreen.js';
import VisitScreen from '../../screens/vaccines/VisitScreen.js';

export default [
  { name: 'Vaccinations', screen: () => VaccinationsScreen, path: 'vaccinations', tab: 'Guide' },
  { name: 'Visit', screen: () => VisitScreen, path: 'vaccinations/:visitKey' },
  { name: 'MarkDoses', screen: () => MarkDosesScreen },
];
