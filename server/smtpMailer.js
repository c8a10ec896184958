import nodemailer from 'nodemailer';

// The app waits 15 s for an answer, so a silent mail server must fail sooner than nodemailer's minutes.
const TIMEOUTS = { dnsTimeout: 5000, connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

export function createSmtpMailer({ url, from }) {
  const transport = nodemailer.createTransport({ url, ...TIMEOUTS });
  return {
    sendCode: ({ email, code, minutes }) =>
      transport.sendMail({
        from,
        // As an object, the address is never parsed as a list of recipients.
        to: { name: '', address: email },
        subject: `${code} is your Rateleaf code`,
        text: [
          `Your Rateleaf sign-in code is ${code}`,
          `It works once, within ${minutes} minutes. Do not share it with anyone.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      }),
  };
}
