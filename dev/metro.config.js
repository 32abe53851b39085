module.exports = require('../scripts/createMetroConfig')(__dirname);
