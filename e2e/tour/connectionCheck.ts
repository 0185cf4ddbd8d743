import {arrive, type Visits} from './visit';

export const connectionCheck: Visits = {
  async ConnectionCheck(app, look) {
    await arrive(app, '/connection-check', 'The signal to your modem is poor', 'credit');
    await look('check');
    await app.tap('Show figures');
    await app.button('Hide figures').scrollIntoViewIfNeeded();
    await look('check-figures');
    await app.tap('I have checked the cables');
    await app.button('Chat with an agent').scrollIntoViewIfNeeded();
    await look('check-agent');
    await app.page.route('**/checks', route => route.abort());
    await app.tap('Check again');
    await app.sees('This phone cannot reach us');
    await look('check-offline');
  },
};
