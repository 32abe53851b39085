// Expo sets NODE_ENV to production when it bundles a release, in Xcode and Gradle too.
if (process.env.NODE_ENV === 'production' && !process.env.PUBLIC_URL?.startsWith('https://')) {
  throw new Error("A release build requires PUBLIC_URL to be the API's https address.");
}

module.exports = require('./scripts/createMetroConfig')(__dirname);
