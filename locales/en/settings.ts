import { languageNames } from './languageNames';

export const settings = { languageNames };
