import { formats, type Formats } from '../utils/i18n/formats';
import { useLanguage } from './useLanguage';

export function useFormat(): Formats {
  return formats(useLanguage());
}
