import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../backend/addresses';
import type { BackendPorts } from '../ports';
import type { Stop } from '../process/session';
import type { CaughtMail } from './mailbox';

/**
 * Starts an SMTP server that delivers nothing. It prints each message's subject, which holds the sign-in code, and
 * lists the messages as JSON, newest first, on the mailbox port.
 */
export async function startMailCatcher(ports: BackendPorts): Promise<Stop> {
  const mails: CaughtMail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      buffer(stream)
        .then(message => PostalMime.parse(message))
        .then(({ subject, text }) => {
          for (const { address } of session.envelope.rcptTo) {
            mails.unshift({ to: address, subject, text });
            console.log(`Mail to ${address}: ${subject}`);
          }
          callback();
        }, callback);
    },
  });
  const mailboxServer = createServer((_request, response) => {
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(JSON.stringify(mails, null, 2));
  });

  await once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening');
  await once(mailboxServer.listen(ports.mailbox, LOOPBACK_HOST), 'listening');
  return () =>
    Promise.all([promisify(smtpServer.close).call(smtpServer), promisify(mailboxServer.close).call(mailboxServer)]);
}
