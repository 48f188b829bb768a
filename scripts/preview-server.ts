import { once } from "node:events";
import http from "node:http";
import path from "node:path";
import handleRequest from "serve-handler";
import { ROOT_DIRECTORY } from "./project-paths";

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Serves dev/dist, which `npm run preview:build` writes, at PREVIEW_URL. */
export async function startPreviewServer(): Promise<http.Server> {
  const options = {
    public: path.join(ROOT_DIRECTORY, "dev", "dist"),
    rewrites: [{ source: "**", destination: "/index.html" }],
  };
  const server = http.createServer((request, response) => handleRequest(request, response, options));
  await once(server.listen(PREVIEW_PORT, "127.0.0.1"), "listening");
  return server;
}
