module.exports = api => {
  const apiUrl = api.cache.using(() => process.env.VIZITA_API_URL ?? '');
  if (api.env('production') && !apiUrl.startsWith('https://')) {
    throw new Error(
      `A release bundle needs VIZITA_API_URL to be an https:// URL, got "${apiUrl}".`,
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    // Rewrites Paper's imports so that a release bundle holds only the used components.
    env: {production: {plugins: ['react-native-paper/babel']}},
    plugins: [
      // zod uses `export * as`, which the React Native preset does not compile.
      '@babel/plugin-transform-export-namespace-from',
      ['transform-inline-environment-variables', {include: ['VIZITA_API_URL']}],
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
