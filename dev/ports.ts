/** The ports of `npm run dev`. End-to-end tests choose free ones instead. */
export const DEV_PORTS = {
  api: 8080,
  smtp: 1025,
  inbox: 1080,
  cardProvider: 8082,
  expo: 8081,
};
