import express from 'express';
import { middleware as createValidator } from 'express-openapi-validator';

import { buildOpenApiDocument } from '../src/http/openapi.ts';
import { routes } from '../src/routes.ts';

/** The responses that did not match the OpenAPI document. */
export const contractViolations = [];

const validator = createValidator({
  apiSpec: JSON.parse(JSON.stringify(buildOpenApiDocument(routes))),
  ignoreUndocumented: true,
  validateRequests: false,
  validateSecurity: false,
  validateResponses: {
    onError(error, _body, request) {
      contractViolations.push(`${request.method} ${request.originalUrl}: ${error.message}`);
    },
  },
});

/** Gives the validator the body as the client receives it, with each Date as text. */
function serializeBeforeValidation(_request, response, next) {
  const sendJson = response.json.bind(response);
  response.json = (body) => sendJson(JSON.parse(JSON.stringify(body)));
  next();
}

export function addContractValidation(app) {
  return express().use(validator, serializeBeforeValidation, app);
}
