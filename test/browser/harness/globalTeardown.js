module.exports = () => globalThis.previewServer.stop();
