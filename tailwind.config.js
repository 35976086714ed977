module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'] },
  darkMode: 'class',
  presets: [require('nativewind/preset')],
};
