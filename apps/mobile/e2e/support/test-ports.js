// These differ from the ports of `npm run dev`, so that both can run at once.
module.exports = { STATIC_PREVIEW_PORT: 8090, TEST_SERVER_PORT: 8091 };
