import { en } from './en.js';
import { tr } from './tr.js';

export const LOCALES = { en, tr };
