import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const ROOT_DIRECTORY = join(__dirname, '../..');

/** Runs an entry point from its own workspace, as its npm script does, with only `variables` set. */
export function spawnEntryPoint(entryPoint: string, variables: Record<string, string>) {
  const entryPath = join(ROOT_DIRECTORY, entryPoint);
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: join(entryPath, '..'),
    env: { NODE_ENV: 'production', PORT: '0', ...variables },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  return { child, exit };
}

export async function startServerProcess(entryPoint: string, variables: Record<string, string>) {
  const { child, exit } = spawnEntryPoint(entryPoint, variables);
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.endsWith('"msg":"listening"}')) resolve(JSON.parse(line).port);
    });
    void exit.then(({ output }) => reject(new Error(`${entryPoint} exited: ${output}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    stop() {
      child.kill('SIGTERM');
      return exit;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** The command also applies the migrations, whose library cannot be loaded inside Jest. */
export async function runMaintenanceCommand(databaseUrl: string): Promise<void> {
  const { exit } = spawnEntryPoint('server/maintenance.ts', { DATABASE_URL: databaseUrl });
  const { exitCode, output } = await exit;
  if (exitCode !== 0) throw new Error(`maintenance exited with code ${exitCode}: ${output}`);
}
