const path = require('node:path');

module.exports = {
  input: path.join(__dirname, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.ts'),
  // The default of 14 would shrink a 48-point touch target to 42.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
