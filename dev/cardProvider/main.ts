import { createCardProvider } from './createCardProvider';

const { PUBLIC_URL: publicUrl, CONFIRMATION_URL: confirmationUrl } = process.env;
if (!publicUrl || !confirmationUrl) {
  throw new Error('PUBLIC_URL and CONFIRMATION_URL must be set.');
}

const { hostname, port } = new URL(publicUrl);
createCardProvider({ publicUrl, confirmationUrl }).listen(Number(port), hostname, (error) => {
  if (error) {
    throw error;
  }
});
