// Compiles the record schemas, which speeds up a push. It must load before any schema is built.
import 'zod/compile';
import { createApi } from './createApi.js';
import { openPostgresStore } from './postgres/openPostgresStore.js';
import { serve } from './serve.js';
import { readSettings } from './settings.js';
import { createSmtpMailer } from './smtpMailer.js';

await serve(async () => {
  const settings = readSettings(process.env);
  const store = await openPostgresStore(settings.DATABASE_URL);
  const api = createApi({
    store,
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    authSecret: settings.AUTH_SECRET,
    trustProxy: settings.TRUST_PROXY,
    logger: true,
  });
  api.addHook('onClose', () => store.close());
  await api.listen({ port: Number(settings.PORT), host: settings.HOST });
  return api;
});
