import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished, vi } from "vitest";

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), "sanaga-deployment-"));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

async function checkPort(port) {
  const socket = connect(port, "127.0.0.1");
  await once(socket, "connect");
  socket.destroy();
}

/** Starts a program that listens on `port`. It can be stopped and started again, and is killed when the test ends. */
export async function startService(port, command, commandArguments, spawnOptions = {}) {
  let child;
  let exit;
  const service = {
    port,
    output: "",
    async start() {
      child = spawn(command, commandArguments, spawnOptions);
      exit = once(child, "close");
      for (const stream of [child.stdout, child.stderr])
        stream.on("data", (chunk) => (service.output += chunk));
      await vi
        .waitFor(() => checkPort(port), { timeout: 60_000 })
        .catch((cause) => {
          throw new Error(`${command} did not listen on port ${port}:\n${service.output}`, {
            cause,
          });
        });
    },
    /** Resolves to the exit code. */
    async stop(signal = "SIGKILL") {
      child.kill(signal);
      return (await exit)[0];
    },
  };
  onTestFinished(() => service.stop());
  await service.start();
  return service;
}
