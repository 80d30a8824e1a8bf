import nodemailer from 'nodemailer';

/**
 * @typedef {object} MailGateway
 * @property {(mail: { to: string, subject: string, text: string }) => Promise<unknown>} send
 *   Rejects unless the mail server accepted the message.
 */

const SMTP_TIMEOUT_MS = 8000;
const IMPLICIT_TLS_PORT = 465;

/** @returns {MailGateway} */
export function createSmtpGateway({ host, port, user, password, from }) {
  const transport = nodemailer.createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: true,
    auth: user ? { user, pass: password } : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return { send: (mail) => transport.sendMail({ from, ...mail }) };
}
