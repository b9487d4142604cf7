import type { Language } from '../catalog/sound-schema.js';
import ar from './lines/ar.js';
import de from './lines/de.js';
import en from './lines/en.js';
import es from './lines/es.js';
import fr from './lines/fr.js';
import hi from './lines/hi.js';
import id from './lines/id.js';
import ja from './lines/ja.js';
import ko from './lines/ko.js';
import pt from './lines/pt.js';
import tr from './lines/tr.js';

/** Model-written for each language. */
export const IDEA_LINES: Record<Language, readonly string[]> = {
  en,
  fr,
  es,
  de,
  pt,
  ja,
  ko,
  ar,
  hi,
  id,
  tr,
};
