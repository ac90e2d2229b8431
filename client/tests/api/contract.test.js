import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import openApi from '../../../server/openapi.json';

const CLIENT_DIRECTORY = path.join(__dirname, '../..');
const API_CALL = /\bapi\s*\.(get|post|put|patch|delete)\(\s*(?:(['`])(.*?)\2)?/g;

const replaceParameters = (template) => template.replace(/\$?\{[^}]+\}/g, '{}');

function findApiCalls(directory) {
  return readdirSync(path.join(CLIENT_DIRECTORY, directory), { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [
      ...readFileSync(path.join(CLIENT_DIRECTORY, directory, file), 'utf8').matchAll(API_CALL),
    ])
    .map(([, method, , template = '(not a literal path)']) => `${method} ${replaceParameters(template)}`);
}

const serverOperations = Object.entries(openApi.paths).flatMap(([template, operations]) =>
  Object.keys(operations).map((method) => `${method} ${replaceParameters(template)}`),
);

test('every request that the client makes is in openapi.json', () => {
  const calls = ['app', 'src'].flatMap(findApiCalls);

  expect(calls).toContain('get /orgs/{}/channels');
  expect(calls.filter((call) => !serverOperations.includes(call))).toEqual([]);
});
