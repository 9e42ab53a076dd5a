import { defineStrings } from '../defineStrings';

export const welcomeStrings = defineStrings({ en: {}, nl: {}, es: {} });
