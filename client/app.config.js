module.exports = {
  name: 'Push Talk Walkie',
  slug: 'push-talk-walkie',
  scheme: 'pushtalkwalkie',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router', 'expo-secure-store', 'expo-localization', 'expo-web-browser'],
};
