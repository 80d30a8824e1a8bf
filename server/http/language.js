import { LANGUAGES } from '@dangbeon/locales';

export function getRequestLanguage(req) {
  return req.acceptsLanguages(LANGUAGES) || LANGUAGES[0];
}
