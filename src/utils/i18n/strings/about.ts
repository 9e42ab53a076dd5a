import { defineStrings } from '../defineStrings';

export const aboutStrings = defineStrings({ en: {}, nl: {}, es: {} });
