import { randomUUID } from "node:crypto";
import { setPlan } from "../../../dev/server/logins.ts";
import { press } from "./product.ts";

export function field(page, label) {
  return page.getByRole("textbox", { name: label, exact: true });
}

/** Fills in the sign-in form that is on screen, with the code that arrives by SMTP. */
export async function signInAs(product, page, email) {
  await field(page, "E-mail").fill(email);
  await press(page, "Send code");
  await field(page, "Code").fill(await product.stack.mail.codeFor(email));
}

/**
 * Like `openPhone`, for a new driver who signed in earlier. The first of `vehicles` is the active
 * one. `elsewhere` calls the API from the driver's other phone.
 */
export async function openSignedIn(
  product,
  {
    plan = "active",
    vehicles = [],
    email = `driver-${randomUUID().slice(0, 8)}@example.com`,
    before,
    ...options
  } = {},
) {
  const { deps, url } = product.stack;
  const other = await deps.accounts.issueToken(email);
  async function elsewhere(method, path, body) {
    const headers = { "Content-Type": "application/json", Authorization: `Bearer ${other.token}` };
    const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
    return response.status === 204 ? null : response.json();
  }
  await setPlan(deps, email, "active");
  for (const vehicle of vehicles) {
    await elsewhere("POST", "/vehicles", { name: "Family car", fuel: "petrol", ...vehicle });
  }
  await setPlan(deps, email, plan);

  const { token, user } = await deps.accounts.issueToken(email);
  const stored = (state) => JSON.stringify({ state, version: 1 });
  const items = {
    "kvarter.token": token,
    "kvarter.account": stored({ user }),
    "kvarter.vehicles": stored({ vehicles: await elsewhere("GET", "/vehicles") }),
  };
  const page = await product.openPhone({
    ...options,
    async before(blank) {
      await blank.addInitScript((first) => {
        if (!localStorage.getItem("kvarter.account")) Object.assign(localStorage, first);
      }, items);
      await before?.(blank);
    },
  });
  return { page, user, token, elsewhere };
}
