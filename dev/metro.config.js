module.exports = require('../mobile/create-metro-config')(__dirname)
