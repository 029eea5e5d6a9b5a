import { EXAMPLE_CATALOGUE } from "../../dev/examples";
import { letTimePass } from "./support/phone";
import { createStandIn } from "./support/stand-in";

const email = "driver@example.com";
const post = (path, body, token) => ({ method: "POST", path, body, token });

test("the stand-in's trial follows the fake clock", async () => {
  const api = createStandIn();
  await api.send(post("/auth/code", { email }));
  const { body } = await api.send(post("/auth/verify", { email, code: api.codeFor(email) }));
  expect(body.user).toMatchObject({ planStatus: "trial", trialEndsAt: "2027-02-11T09:00:00.000Z" });

  jest.setSystemTime(new Date(body.user.trialEndsAt));
  expect((await api.send(post("/sessions", { lat: 55, lng: 12 }, body.token))).status).toBe(403);
});

test("the stand-in can be slow, be offline, or lose its answers", async () => {
  const api = createStandIn({ catalogue: EXAMPLE_CATALOGUE });
  const answered = jest.fn();
  api.delayMs = 5000;
  api
    .send({ method: "GET", path: "/zones?format=2&since=" })
    .then(({ body }) => answered(body.zones.length));
  await letTimePass(4999);
  expect(answered).not.toHaveBeenCalled();
  await letTimePass(1);
  expect(answered).toHaveBeenCalledWith(EXAMPLE_CATALOGUE.zones.length);

  const { token } = await api.issueToken(email);
  const add = (name) => api.send(post("/vehicles", { name, fuel: "gas" }, token));
  Object.assign(api, { delayMs: 0, offline: true });
  await expect(add("Never sent")).rejects.toThrow("Network");
  Object.assign(api, { offline: false, losesAnswers: true });
  await expect(add("Arrived")).rejects.toThrow("Network");
  const { body } = await api.answer({ method: "GET", path: "/vehicles", token });
  expect(body).toMatchObject([{ name: "Arrived" }]);
});
