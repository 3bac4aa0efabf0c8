// Serves the web build. Stored data belongs to the port, so the usual one is tried first.
import { serve } from './serve.js';

const FIRST_PORT = Number(process.env.PORT ?? 8081);

async function serveFrom(port) {
    try {
        return await serve(process.env.WEB_BUILD ?? 'dist', port);
    } catch (error) {
        if (error.code !== 'EADDRINUSE') {
            throw error;
        }

        return serveFrom(port + 1);
    }
}

const { address } = await serveFrom(FIRST_PORT);

console.log(`\nSpeed Reader is running at ${address}\nPress Ctrl+C to stop.`);
