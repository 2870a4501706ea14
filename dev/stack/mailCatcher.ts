import {simpleParser} from 'mailparser';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {SMTPServer} from 'smtp-server';
import type {StackSettings} from './settings';

export interface CaughtMessage {
  to: string[];
  subject: string;
  text: string;
  /** The six-digit sign-in code, if the message has one. */
  code?: string;
  attachments: {filename?: string; contentType: string; content: string}[];
}

/** Accepts all mail on `smtpPort`, delivers none, and lists it as JSON on `mailPort`. */
export async function startMailCatcher(
  {smtpPort, mailPort}: StackSettings,
  onMessage?: (message: CaughtMessage) => void,
): Promise<void> {
  const messages: CaughtMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then(({subject = '', text = '', attachments}) => {
        const message = {
          to: session.envelope.rcptTo.map(({address}) => address),
          subject,
          text,
          code: /(?<![\w+-])\d{6}(?![\w-])/.exec(`${subject}\n${text}`)?.[0],
          attachments: attachments.map(({filename, contentType, content}) => ({
            filename,
            contentType,
            content: content.toString(),
          })),
        };
        messages.push(message);
        onMessage?.(message);
        acknowledge();
      }, acknowledge);
    },
  });
  smtpServer.on('error', error => console.error(`SMTP: ${error.message}`));

  const httpServer = createServer((_request, response) => {
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(JSON.stringify(messages, null, 2));
  });

  await Promise.all([
    once(smtpServer.listen(smtpPort, '127.0.0.1'), 'listening'),
    once(httpServer.listen(mailPort, '127.0.0.1'), 'listening'),
  ]);
}
