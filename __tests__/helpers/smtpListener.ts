import { EventEmitter, on, once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a free loopback port. */
export async function startSmtpListener() {
  const inbox = new EventEmitter();
  const mailEvents = on(inbox, 'mail');
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream).then((mail) => {
        inbox.emit('mail', mail);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  let isAvailable = true;
  listener.on('connection', (socket) => {
    if (!isAvailable) socket.resetAndDestroy();
  });
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    /** Resolves with the oldest unread mail, as parsed by mailparser. */
    receiveMail: async () => (await mailEvents.next()).value[0],
    /** While false, every new connection is reset. */
    setAvailable(value) {
      isAvailable = value;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
