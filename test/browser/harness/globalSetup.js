const {startServer} = require('../../../dev/startServer');

module.exports = async () => {
  globalThis.previewServer = await startServer({port: 0, rebuildsOnLoad: false});
  process.env.PREVIEW_URL = globalThis.previewServer.url;
};
