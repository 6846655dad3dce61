const { runServer } = require('metro');
const config = require('./metro.config');

// `metro serve` would override the configured port with its own default.
runServer(config, { host: '127.0.0.1', watch: true }).catch((error) => {
  console.error(`Cannot serve on PORT ${config.server.port}: ${error.message}`);
  process.exit(1);
});
