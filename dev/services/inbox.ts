import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface InboxMessage {
  recipient: string;
  subject: string;
  text: string;
  /** The six-digit sign-in code, if the message has one. */
  code: string | null;
}

/** Starts an SMTP server on loopback that delivers every message to `onMessage` only. */
export async function startInbox(
  port: number,
  onMessage: (message: InboxMessage) => void,
): Promise<SMTPServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = /\b\d{6}\b/.exec(text)?.[0] ?? null;
        for (const { address } of session.envelope.rcptTo) {
          onMessage({ recipient: address, subject, text, code });
        }
        callback();
      }, callback);
    },
  });
  server.on('error', error => console.error(`SMTP inbox: ${error.message}`));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
