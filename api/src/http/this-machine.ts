import { once } from "es-toolkit/function";
import type { RequestHandler } from "express";
import ipaddr from "ipaddr.js";
import { Refusal } from "../errors.ts";
import { readSettings } from "../settings.ts";
import { settingProblems } from "../validators/settings.ts";

const PROXY_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.+)$/;

function isLoopback(host: string) {
  const address = host.replace(/^\[|\]$/g, "");
  if (ipaddr.isValid(address)) return ipaddr.process(address).range() === "loopback";
  return /(^|\.)localhost$/i.test(host);
}

/**
 * Development's defaults are for trying Kvarter on one's own machine. Outside production, this
 * refuses settings that let others in, and returns a guard against requests that were passed on.
 */
export function keepToThisMachine(env: NodeJS.ProcessEnv): RequestHandler | undefined {
  const { production, host, proxyHops } = readSettings(env);
  if (production) return undefined;
  const needs = [
    "Behind a proxy, or on an address that others can reach, Kvarter needs production's settings:",
    "NODE_ENV must be production",
    ...settingProblems({ ...env, NODE_ENV: "production" }),
  ].join("\n  ");
  if (proxyHops > 0 || !isLoopback(host)) throw new Error(needs);

  const tellOperator = once(() => console.error(`error: ${needs}`));
  return ({ headers, hostname = host }, _response, next) => {
    const viaProxy = Object.keys(headers).some((name) => PROXY_HEADER.test(name));
    if (!viaProxy && isLoopback(hostname)) return next();
    tellOperator();
    throw new Refusal("unavailable", needs);
  };
}
