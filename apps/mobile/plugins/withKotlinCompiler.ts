import { withProjectBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const ARTIFACT = 'org.jetbrains.kotlin:kotlin-gradle-plugin';
const ARTIFACT_PATTERN = /org\.jetbrains\.kotlin:kotlin-gradle-plugin[^'"]*/;

/** On Expo 57, the `kotlinVersion` build property does not reach the compiler (expo/expo#49668). */
const withKotlinCompiler: ConfigPlugin<{ version: string }> = (config, { version }) =>
  withProjectBuildGradle(config, (gradleConfig) => {
    const buildFile = gradleConfig.modResults;
    if (!ARTIFACT_PATTERN.test(buildFile.contents)) {
      throw new Error(`Expected a classpath entry for "${ARTIFACT}" in ${buildFile.path}.`);
    }
    buildFile.contents = buildFile.contents.replace(ARTIFACT_PATTERN, `${ARTIFACT}:${version}`);
    return gradleConfig;
  });

export default withKotlinCompiler;
