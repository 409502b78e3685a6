const appConfig = require('../tailwind.config');

/** @type {import('tailwindcss').Config} */
module.exports = {
  ...appConfig,
  content: {
    relative: true,
    files: appConfig.content.map((pattern) => pattern.replace('./', '../')),
  },
};
