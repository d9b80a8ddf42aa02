const { TestEnvironment } = require('jest-environment-node')

// Tests get a copy of process.env, so only the environment can change the zone that Date uses.
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup()
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone
    }
  }
}
