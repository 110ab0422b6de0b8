/** Environment variables that Babel writes into index.js. The defaults reach `npm run dev` from a simulator. */
module.exports = {
  API_BASE_URL:
    process.env.API_BASE_URL || `http://${process.env.DEV_HOST || 'localhost'}:${process.env.API_PORT || 4000}`,
  HAS_GOOGLE_MAPS_KEY: Boolean(process.env.GOOGLE_MAPS_API_KEY),
};
