import { mirror } from '../mirror';
import type { SourceSettings } from './sources';

export const sourceSettings: SourceSettings = {
  mirror,
  baseUrl: process.env.EXPO_PUBLIC_CONTENT_BASE_URL,
  cache: '.cache/content',
  patienceMs: 5000,
};
