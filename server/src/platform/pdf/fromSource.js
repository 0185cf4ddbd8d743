// A worker thread cannot start from TypeScript, so an unbuilt server reaches a layout through here.
require('tsx/cjs');

module.exports = ({file, name, input}) => require(file)[name](input);
