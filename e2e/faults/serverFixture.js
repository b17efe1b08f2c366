import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { API_PORT, API_URL, DATABASE_URL } from '../support/environment.js';
import { test as baseTest, expect } from '../support/fixtures.js';

const STARTUP_TIMEOUT_MS = 4 * 60_000;

export const test = baseTest.extend({
  /** A running development server with an empty database. `restart` keeps the data. */
  async server({ request }, provide) {
    let serverProcess;

    async function startServer(flags) {
      serverProcess = spawn('go', ['-C', 'backend', 'run', './dev', ...flags], {
        env: { ...process.env, PORT: String(API_PORT), DATABASE_URL },
        stdio: ['ignore', 'ignore', 'inherit'],
        // `go run` starts the server as a child, so both need one process group.
        detached: true,
      });
      const checkHealth = () => request.get(`${API_URL}/healthz`, { failOnStatusCode: true });
      await expect(checkHealth).toPass({ timeout: STARTUP_TIMEOUT_MS });
    }

    async function killServer() {
      if (serverProcess.signalCode !== null || serverProcess.exitCode !== null) return;
      process.kill(-serverProcess.pid, 'SIGKILL');
      await once(serverProcess, 'exit');
    }

    await startServer(['-reset']);
    await provide({ kill: killServer, restart: () => startServer([]) });
    await killServer();
  },
});
