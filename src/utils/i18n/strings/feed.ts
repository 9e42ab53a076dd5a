import { defineStrings } from '../defineStrings';

export const feedStrings = defineStrings({ en: {}, nl: {}, es: {} });
