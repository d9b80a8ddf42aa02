const assert = require('node:assert/strict')
const { readdirSync, readFileSync } = require('node:fs')
const { join } = require('node:path')

// Run after `npm run export:native`. A source map lists every file that went into its bundle.
for (const platform of ['android', 'ios']) {
  const folder = join(__dirname, '../dist/_expo/static/js', platform)
  const sources = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources)

  assert.ok(sources.includes('/src/device.js'), `The ${platform} bundle lacks the native modules`)
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
    `The ${platform} bundle holds files from dev/`,
  )
  console.log(`${platform}: ${sources.length} files, none from dev/`)
}
