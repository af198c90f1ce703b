import which from 'which';

export const API_PORT = Number(process.env.E2E_PORT ?? 3900);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const databaseUrl = new URL(
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432',
);
databaseUrl.pathname = `okolo_e2e_${API_PORT}`;
export const DATABASE_URL = databaseUrl.href;

export const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ?? which.sync('chromium');
