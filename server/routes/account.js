export async function accountRoutes(api, { store }) {
  // These calls take no body, but HTTP clients label the empty one as JSON or as a form.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);

  api.post('/auth/sign-out', async ({ session }, reply) => {
    await store.closeSession(session.tokenHash);
    return reply.code(204).send();
  });

  // A phone that lost the first reply asks again, and must hear that the deletion worked.
  api.delete('/account', { config: { allowDeletedAccount: true } }, async ({ session }, reply) => {
    if (session.ownerId) await store.deleteAccount(session.ownerId);
    return reply.code(204).send();
  });
}
