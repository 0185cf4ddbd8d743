import {releasedDatabase, UPGRADED_AT} from '../../testing/released';
import {agentOf} from '../../testing/services';
import {startStack} from '../../testing/stack';

test("a chat that was open before the upgrade is still on the agents' list", async () => {
  const released = await releasedDatabase(globalThis.TEST_DATABASE);
  const stack = await startStack({settings: released.settings, startAt: UPGRADED_AT});
  const list = await agentOf(stack.url)('GET', '/chats').finally(stack.stop).finally(released.drop);
  expect(list).toMatchObject({items: [{status: 'active', agentName: 'Support', lastSequence: 1}]});
});
