const DEFAULT_PORT = 8081;

export const SERVER_PORT = Number(process.env.ATTUNE_PORT ?? DEFAULT_PORT);
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
