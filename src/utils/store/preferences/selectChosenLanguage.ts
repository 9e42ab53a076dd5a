export { selectChosenLanguage } from './preferencesSlice';
