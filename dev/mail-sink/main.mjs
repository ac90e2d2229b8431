import { LOOPBACK_HOST } from '../support/http.mjs';
import { startMailSink } from './mail-sink.mjs';

const { smtpPort, pageUrl } = await startMailSink({
  smtpPort: Number(process.env.SMTP_PORT ?? 1025),
  pagePort: Number(process.env.MAIL_PAGE_PORT ?? 8025),
  onMessage: ({ to, subject, text }) => console.log(`To: ${to}\nSubject: ${subject}\n\n${text.trim()}\n`),
});
console.log(`Mail sink ready: smtp://${LOOPBACK_HOST}:${smtpPort} ${pageUrl}`);
