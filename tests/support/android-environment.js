module.exports = require("jest-environment-node")
