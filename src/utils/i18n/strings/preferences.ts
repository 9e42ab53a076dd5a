import { defineStrings } from '../defineStrings';

export const preferencesStrings = defineStrings({ en: {}, nl: {}, es: {} });
