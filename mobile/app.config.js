module.exports = {
  name: 'Dangbeon',
  slug: 'dangbeon',
  scheme: 'dangbeon',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: './assets/logo.png' },
};
