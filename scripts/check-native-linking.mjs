// Fails unless `react-native config` finds both projects and links the app's
// own module into each. The command itself exits with 0 when it finds neither.
import { execSync } from 'node:child_process';

const MODULE_NAME = 'lipcue-native';

const config = JSON.parse(
  execSync('npx react-native config', { encoding: 'utf8' }),
);

for (const platform of ['android', 'ios']) {
  if (!config.project[platform]) {
    console.error(`Autolinking: found no ${platform} project`);
    process.exitCode = 1;
  } else if (!config.dependencies[MODULE_NAME]?.platforms[platform]) {
    console.error(`Autolinking: ${MODULE_NAME} is not linked on ${platform}`);
    process.exitCode = 1;
  } else {
    console.log(`Autolinking: ${MODULE_NAME} is linked on ${platform}`);
  }
}
