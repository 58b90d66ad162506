const { concurrently } = require('concurrently');

// Metro owns the terminal, to print its QR code, and so it alone receives Ctrl+C. Its clean exit
// stops the server. A server that fails, as it does without PostgreSQL, leaves Metro running.
const { result } = concurrently(['npm:dev:app', 'npm:dev:server'], {
  raw: true,
  killOthersOn: 'success',
  killSignal: 'SIGINT',
  successCondition: 'command-dev:app',
});

result.catch(() => {
  process.exitCode = 1;
});
