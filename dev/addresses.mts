export const LOOPBACK_HOST = '127.0.0.1';
export const API_HOST = process.env.DEV_HOST ?? LOOPBACK_HOST;
export const API_PORT = Number(process.env.API_PORT ?? 4000);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
export const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
