import {startStack} from './stack';

startStack(JSON.parse(process.argv[2])).then(stack => {
  process.on('disconnect', () => process.exit());
  process.on('message', async ({name, argument}: any) => {
    const result = await stack[name](argument);
    process.send({result}, () => name === 'stop' && process.exit());
  });
  process.send({url: stack.url, sandboxUrl: stack.sandboxUrl, environment: stack.environment});
});
