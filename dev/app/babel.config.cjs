module.exports = require('@botam/mobile/babel.config.cjs');
