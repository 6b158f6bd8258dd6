const {startServer} = require('./startServer');

const DEFAULT_PORT = 5173;

startServer({port: Number(process.env.PORT ?? DEFAULT_PORT), rebuildsOnLoad: true}).then(
  ({url}) => console.log(`Nearkeep preview: ${url}`),
  error => {
    console.error(
      error.code === 'EADDRINUSE' ? `Port ${error.port} is in use. Set PORT to another.` : error,
    );
    process.exit(1);
  },
);
