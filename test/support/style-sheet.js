// Class names do not resolve under Jest; the browser tests assert sizes and colours.
module.exports = {};
