import { bn } from './bn';
import { en } from './en';

export const resources = { en, bn };
