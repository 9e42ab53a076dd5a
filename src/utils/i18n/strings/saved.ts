import { defineStrings } from '../defineStrings';

export const savedStrings = defineStrings({ en: {}, nl: {}, es: {} });
