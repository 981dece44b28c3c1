// Fails unless the rate URL that a release build would embed is usable.
const { execSync } = require('node:child_process');

function findProblem(urlTemplate) {
  if (!urlTemplate)
    return 'RATE_URL_TEMPLATE is not set. Copy .env.example to .env and fill it in.';
  if (!URL.canParse(urlTemplate) || new URL(urlTemplate).protocol !== 'https:') {
    return `RATE_URL_TEMPLATE must be an HTTPS URL, received ${urlTemplate}`;
  }
  if (!urlTemplate.includes('{from}'))
    return `RATE_URL_TEMPLATE must contain {from}, received ${urlTemplate}`;
  return null;
}

// Expo's own command reads .env exactly as a build does.
const configJson = execSync('npx expo config --json', {
  encoding: 'utf8',
  env: { ...process.env, NODE_ENV: 'production', EXPO_NO_TELEMETRY: '1' },
});
const problem = findProblem(JSON.parse(configJson).extra.rateUrlTemplate);
console.log(problem ?? 'RATE_URL_TEMPLATE is ready for release.');
process.exitCode = problem ? 1 : 0;
