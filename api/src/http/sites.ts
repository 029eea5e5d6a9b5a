import { existsSync } from "node:fs";
import path from "node:path";
import express, { Router, type RequestHandler } from "express";

/** Where the built app and console lie. */
export interface Sites {
  app: string;
  console: string;
}

/** Expo and Vite name the files in these folders after their content. */
const FINGERPRINTED = /^\/(assets|_expo\/static)\//;

function files(root: string) {
  return express.static(root, {
    index: false,
    redirect: false,
    setHeaders(response) {
      const isLasting = FINGERPRINTED.test(response.req.path);
      response.set("Cache-Control", isLasting ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });
}

function frontPage(root: string, title: string): RequestHandler {
  return (_request, response) => {
    response.set("Cache-Control", "no-cache");
    if (existsSync(path.join(root, "index.html"))) return response.sendFile("index.html", { root });
    response
      .status(503)
      .type("text")
      .send(`Kvarter's API is running, but the ${title} is not built. Run: npm run build\n`);
  };
}

export function siteRoutes(sites: Sites) {
  return Router()
    .get("/", frontPage(sites.app, "app"))
    .use("/console", files(sites.console))
    .get(/^\/console(?!\/assets\/)(?:\/|$)/, frontPage(sites.console, "console"))
    .use(files(sites.app));
}
