import { execFileSync } from "node:child_process";
import { chmod, readFile, writeFile } from "node:fs/promises";
import { userInfo } from "node:os";
import { join } from "node:path";
import { text as readText } from "node:stream/consumers";
import { startSmtpServer } from "../../support/loopbackServer.ts";
import { createTemporaryDirectory, findFreePort, startService } from "./processes.ts";

export const DEPLOY_DIRECTORY = join(import.meta.dirname, "../../../../deploy");

export async function startRedis() {
  const port = await findFreePort();
  const service = await startService(port, "redis-server", [
    "--bind",
    "127.0.0.1",
    "--port",
    port,
    "--save",
    "",
  ]);
  return { ...service, url: `redis://127.0.0.1:${port}` };
}

/** A MySQL server that a test may stop, unlike the shared one. */
export async function startMysql() {
  const port = await findFreePort();
  const directory = await createTemporaryDirectory();
  const options = ["--no-defaults", `--user=${userInfo().username}`, `--datadir=${directory}`];
  execFileSync("mysqld", [...options, "--initialize-insecure"], { stdio: "pipe" });
  const service = await startService(port, "mysqld", [
    ...options,
    "--bind-address=127.0.0.1",
    `--port=${port}`,
    `--socket=${directory}/mysql.sock`,
    "--mysqlx=OFF",
  ]);
  return { ...service, url: `mysql://root@127.0.0.1:${port}/` };
}

/** While `isStalled` is true, a new connection gets no greeting. */
export async function startRecordingSmtpServer() {
  const smtp = { messages: [], connectionCount: 0, isStalled: false };
  smtp.url = await startSmtpServer({
    onConnect(_session, sendGreeting) {
      smtp.connectionCount += 1;
      smtp.sendGreeting = sendGreeting;
      if (!smtp.isStalled) sendGreeting();
    },
    async onData(stream, _session, callback) {
      smtp.messages.push({ text: await readText(stream) });
      callback();
    },
  });
  return smtp;
}

/** Runs nginx with deploy/nginx.conf.template and a new self-signed certificate. */
export async function startProxy(upstreamPort) {
  const port = await findFreePort();
  const directory = await createTemporaryDirectory();
  await chmod(directory, 0o755);
  const certificateOptions =
    "req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1";
  execFileSync("openssl", certificateOptions.split(" "), { cwd: directory, stdio: "pipe" });

  const variables = {
    LISTEN_ADDRESS: `127.0.0.1:${port}`,
    UPSTREAM_ADDRESS: `127.0.0.1:${upstreamPort}`,
    CERTIFICATE_DIRECTORY: directory,
  };
  const template = await readFile(join(DEPLOY_DIRECTORY, "nginx.conf.template"), "utf8");
  const siteConfiguration = template.replace(/\$\{(\w+)\}/g, (_match, name) => variables[name]);
  // The defaults are system directories, which only root can create.
  const temporaryPaths = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"]
    .map((name) => `${name}_temp_path ${name};`)
    .join(" ");
  await writeFile(
    join(directory, "nginx.conf"),
    `daemon off; master_process off; pid nginx.pid; events {} http { ${temporaryPaths} ${siteConfiguration} }`,
  );

  await startService(port, "nginx", ["-e", "stderr", "-p", directory, "-c", "nginx.conf"]);
  return {
    url: `https://127.0.0.1:${port}`,
    certificate: await readFile(join(directory, "fullchain.pem")),
  };
}
