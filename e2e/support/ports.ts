// These differ from the ports of `npm run dev`, so that both can run at once.
export const API_PORT = 8100;
export const SMTP_PORT = 1125;
export const INBOX_PORT = 8125;
export const PREVIEW_PORT = 8181;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const INBOX_URL = `http://127.0.0.1:${INBOX_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
