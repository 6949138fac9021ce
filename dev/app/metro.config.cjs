module.exports = require('@botam/mobile/metro.config.cjs');
