import sql from 'sql-template-tag';

export const health = {
  routes: [
    {
      method: 'get',
      path: '/health',
      access: 'public',
      async handle({ db }) {
        await db.run(sql`select 1`);
        return { status: 'ok' };
      },
    },
  ],
};
