import { errorBodySchema } from "@kvarter/core/wire";
import type { Schema } from "joi";
import type { Access, Endpoint } from "../routers/endpoint.ts";
import { jsonSchemaOf, withFieldsOf, type JsonSchema } from "./json-schema.ts";

const WHO_MAY_CALL: Record<Access, string> = {
  public: "Needs no sign-in.",
  driver: "Needs a token.",
  subscriber: "Needs a token, and a trial or subscription.",
  staff: "Needs the token of a member of staff.",
};

const asJson = (schema: JsonSchema) => ({ "application/json": { schema } });

function parametersOf(place: "path" | "query", described: Schema | undefined) {
  const { properties = {}, required = [] } = jsonSchemaOf(described);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: place === "path" || required.includes(name),
    schema,
  }));
}

function operationOf(endpoint: Endpoint) {
  const { path, summary, access, params, query, body, upload, answer, status } = endpoint;
  const fields = withFieldsOf(jsonSchemaOf(body), jsonSchemaOf(endpoint.coreFields));
  const content = upload ? { "application/octet-stream": {} } : body && asJson(fields);
  return {
    summary,
    description: WHO_MAY_CALL[access],
    tags: [path.split("/")[1]],
    security: access === "public" ? [] : [{ token: [] }],
    parameters: [...parametersOf("path", params), ...parametersOf("query", query)],
    requestBody: content && { required: true, content },
    responses: {
      [status ?? (answer ? 200 : "2XX")]: {
        description: "Done.",
        content: answer && asJson(jsonSchemaOf(answer)),
      },
      default: { $ref: "#/components/responses/refusal" },
    },
  };
}

export function describeApi(endpoints: Endpoint[]) {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const template = endpoint.path.replace(/:(\w+)/g, "{$1}");
    (paths[template] ??= {})[endpoint.method] = operationOf(endpoint);
  }
  return {
    openapi: "3.1.0",
    info: { title: "Kvarter API", version: "1", description: "Parking rules for Denmark." },
    paths,
    components: {
      securitySchemes: { token: { type: "http", scheme: "bearer" } },
      responses: {
        refusal: { description: "Refused.", content: asJson(jsonSchemaOf(errorBodySchema)) },
      },
    },
  };
}
