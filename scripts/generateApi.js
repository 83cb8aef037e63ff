// Writes the OpenAPI document and the app's API types. With --check, fails if either is outdated.
const { readFileSync, writeFileSync } = require('node:fs');
const { text } = require('node:stream/consumers');
const { spawnServerModule } = require('./serverEnvironment');

async function generateFiles() {
  const {
    default: generateTypes,
    astToString,
    COMMENT_HEADER,
  } = await import('openapi-typescript');
  const server = spawnServerModule(
    'dev.openapi',
    [],
    ['ignore', 'pipe', 'inherit'],
  );
  const openApiJson = await text(server.stdout);
  const types = await generateTypes(JSON.parse(openApiJson), {
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
    defaultNonNullable: false,
  });
  return {
    'server/openapi.json': openApiJson,
    'src/api/schema.d.ts': COMMENT_HEADER + astToString(types),
  };
}

async function main() {
  for (const [filePath, content] of Object.entries(await generateFiles())) {
    if (!process.argv.includes('--check')) {
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${filePath} is outdated; run: npm run api:generate`);
      process.exitCode = 1;
    }
  }
}

main();
