import { openPostgresStore } from '@rateleaf/server/postgres/openPostgresStore.js';
import { serve } from '@rateleaf/server/serve.js';
import { createMemoryStore } from './memoryStore.js';
import { createStandInBackend } from './standInBackend.js';

const databaseUrl = process.env.DATABASE_URL;

const terminalMailer = { sendCode: async ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`) };

await serve(async () => {
  const store = databaseUrl ? await openPostgresStore(databaseUrl) : createMemoryStore();
  const { api } = await createStandInBackend({ store, mailer: terminalMailer, logger: { level: 'warn' } });
  api.addHook('onClose', () => store.close());
  await api.listen({ port: Number(process.env.PORT || 4000), host: process.env.HOST || '0.0.0.0' });

  const url = `http://127.0.0.1:${api.server.address().port}`;
  console.log(`API listening at ${url}. No mail is sent: sign-in codes appear here.`);
  console.log(
    databaseUrl
      ? 'Backups are kept in PostgreSQL at DATABASE_URL.'
      : 'Backups are kept in memory and end with this process. Set DATABASE_URL to use PostgreSQL.',
  );
  console.log(`To make the API fail: curl -X PUT ${url}/dev/failure/500 (or timeout, 401, none)`);
  return api;
});
