module.exports = require('../../frontend/tailwind.config');
