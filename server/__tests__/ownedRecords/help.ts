export default {
  '/v1/help/articles/:id/vote': async () => ({
    id: 'no-internet',
    body: {helpful: true},
    shared: true,
  }),
};
