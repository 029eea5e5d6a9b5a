import { Router } from "express";
import Joi, { type Schema } from "joi";
import swagger from "swagger-ui-express";
import type { Access, Endpoint } from "../routers/endpoint.ts";

const WHO_MAY_CALL: Record<Access, string> = {
  public: "Needs no sign-in.",
  driver: "Needs a token.",
  subscriber: "Needs a token, and a trial or subscription.",
  staff: "Needs the token of a member of staff.",
};

const refusal = Joi.object({
  code: Joi.string().required(),
  message: Joi.string().required(),
  fields: Joi.object().pattern(Joi.any(), Joi.string()),
}).unknown();

interface JsonSchema {
  properties?: Record<string, object>;
  required?: string[];
}

const jsonSchemaOf = (schema: Schema): JsonSchema =>
  schema["~standard"].jsonSchema.input({ target: "draft-2020-12" });

const asJson = (schema: Schema) => ({ "application/json": { schema: jsonSchemaOf(schema) } });

function parametersOf(place: "path" | "query", described: Schema | undefined) {
  const { properties = {}, required = [] } = described ? jsonSchemaOf(described) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: place === "path" || required.includes(name),
    schema,
  }));
}

function operationOf({
  path,
  summary,
  access,
  params,
  query,
  body,
  upload,
  answer,
  status,
}: Endpoint) {
  const content = upload ? { "application/octet-stream": {} } : body && asJson(body);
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
        content: answer && asJson(answer),
      },
      default: { $ref: "#/components/responses/refusal" },
    },
  };
}

function describeApi(endpoints: Endpoint[]) {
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
      responses: { refusal: { description: "Refused.", content: asJson(refusal) } },
    },
  };
}

export function referenceRoutes(endpoints: Endpoint[]) {
  const page = swagger.setup(undefined, {
    customSiteTitle: "Kvarter API",
    // The default layout sends our address to an outside validator.
    swaggerOptions: { url: "/openapi.json", layout: "BaseLayout", tagsSorter: "alpha" },
  });
  let description: object | undefined;
  return Router()
    .get("/openapi.json", (_request, response) => {
      response.json((description ??= describeApi(endpoints)));
    })
    .use("/docs", swagger.serve)
    .get("/docs", page);
}
