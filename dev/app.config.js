import appConfig from '@dangbeon/mobile/app.config.js';

/** The app's config has asset paths relative to its own directory. */
function rebasePath(key, value) {
  return typeof value === 'string' && value.startsWith('./')
    ? `../mobile/${value.slice(2)}`
    : value;
}

export default JSON.parse(JSON.stringify(appConfig, rebasePath));
