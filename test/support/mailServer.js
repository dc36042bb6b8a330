import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { reservePort } from '../../server/test/support/ports.js';

/** A real SMTP server on loopback that keeps its `messages`, and can be stopped and restarted. */
export async function startMailServer() {
  const port = await reservePort();
  const messages = [];
  let server;

  function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      async onData(stream, { envelope }, callback) {
        messages.push({ to: envelope.rcptTo[0].address, text: await text(stream) });
        callback();
      },
    });
    // A killed client resets its connection.
    server.on('error', () => {});
    return new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
  }

  await start();
  const stop = () => new Promise((resolve) => server.close(resolve));
  return { url: `smtp://127.0.0.1:${port}`, messages, start, stop };
}
