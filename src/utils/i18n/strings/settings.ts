import { defineStrings } from '../defineStrings';

export const settingsStrings = defineStrings({ en: {}, nl: {}, es: {} });
