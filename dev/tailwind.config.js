const appConfig = require('../tailwind.config');

module.exports = {
  ...appConfig,
  content: { relative: true, files: appConfig.content.files.map((pattern) => `.${pattern}`) },
};
