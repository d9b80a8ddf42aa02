const { name, slug } = require('../app.config')

module.exports = {
  name,
  slug,
  platforms: ['web'],
  web: { favicon: require.resolve('../assets/favicon.png') },
}
