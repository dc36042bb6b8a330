/** Runs pending jobs, then returns the titles in the inbox of `user`, sorted. */
export async function getNotificationTitles(server, user) {
  await server.runJobs();
  const { body } = await user.api.get('/notifications').expect(200);
  return body.items.map(({ title }) => title).sort();
}
