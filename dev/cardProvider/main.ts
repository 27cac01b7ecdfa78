import { createCardProvider } from './createCardProvider';

const publicUrl = process.env.PUBLIC_URL;
const confirmationUrl = process.env.CONFIRMATION_URL;
if (!publicUrl || !confirmationUrl) {
  throw new Error('PUBLIC_URL and CONFIRMATION_URL must be set.');
}

const { hostname, port } = new URL(publicUrl);
createCardProvider({ publicUrl, confirmationUrl }).listen(Number(port), hostname, (error) => {
  if (error) {
    throw error;
  }
});
