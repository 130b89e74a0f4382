// Plain CommonJS, so that it runs on the old Node versions that it reports.
const { engines } = require('../package.json');

const requiredMajor = Number(engines.node.replace('>=', ''));
const installedMajor = Number.parseInt(process.versions.node, 10);

if (installedMajor < requiredMajor) {
  console.error(
    `Node ${requiredMajor} or newer is required, but this is ${process.version}. Run: nvm install ${requiredMajor} && npm ci`,
  );
  process.exitCode = 1;
}
