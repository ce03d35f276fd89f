const { TestEnvironment } = require('jest-environment-node');

/** Sets the process time zone from a test file's `@timezone` docblock pragma; the default is UTC. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    // A test sees a copy of process.env, so TZ only takes effect when it is set here.
    process.env.TZ = context.docblockPragmas.timezone ?? 'UTC';
    super(config, context);
  }
};
