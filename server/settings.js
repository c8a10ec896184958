import * as z from 'zod/mini';

const matching = (pattern) => z.string().check(z.regex(pattern));
const port = matching(/^\d+$/).check(z.refine((value) => Number(value) <= 65_535));

const SETTINGS = {
  DATABASE_URL: [matching(/^postgres(ql)?:\/\//), "PostgreSQL's address, as postgres://user:password@host/database"],
  SMTP_URL: [z.url({ protocol: /^smtps?$/ }), "the mail server's address, as smtps://user:password@host"],
  MAIL_FROM: [matching(/\S@\S/), 'the sender of sign-in codes, as Rateleaf <codes@example.com>'],
  AUTH_SECRET: [z.string().check(z.minLength(32)), 'at least 32 random characters, as from openssl rand -hex 32'],
  PORT: [z.prefault(port, '4000'), 'a port number up to 65535'],
  HOST: [z.prefault(z.string(), '127.0.0.1'), 'the address to listen on'],
  TRUST_PROXY: [z.optional(z.string()), "the reverse proxies' addresses"],
};

/** Throws one error that names every missing or malformed setting, and never repeats a value. */
export function readSettings(environment) {
  const settings = {};
  const faults = [];
  for (const [name, [schema, meaning]] of Object.entries(SETTINGS)) {
    const given = environment[name]?.trim() || undefined;
    const result = schema.safeParse(given);
    if (result.success) settings[name] = result.data;
    else faults.push(`${name} is ${given ? 'not valid' : 'missing'}. Set it to ${meaning}`);
  }
  if (faults.length > 0) throw new Error(faults.join('\n'));
  return settings;
}
