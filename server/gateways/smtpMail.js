import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

/** The mail interface: `send({ to, subject, text })` resolves once the server accepts the message. */
export function createSmtpMail(settings) {
  const transport = nodemailer.createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from: settings.MAIL_FROM, to, subject, text });
    },
  };
}
